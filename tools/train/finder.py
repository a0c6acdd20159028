"""What the finder learns: which cells lie on a blade or a head, and the way from each to the blade's two ends."""

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from scenery.dice import Array, Dice
from scenery.scenes import WIDE_SIZE, Scene
from unet import input_of, plan_unet

STEPS = plan_unet([[12], [24, 24], [36, 36], [48, 48], [48, 48, 48]], [48, 36], {2: 6})
CONSTANTS: dict[str, list[float]] = {}
SIDE = 160
CELL = 8
# Pixels to one unit of a predicted offset.
REACH = 32
LEAST_SHOWN = 0.35
_CELLS = np.stack(np.meshgrid(*[np.arange(SIDE // CELL) * CELL + (CELL - 1) / 2] * 2), -1)


def example_of(scene: Scene, dice: Dice) -> list[Array]:
    turn = np.diag([dice.sign(), dice.sign()])[:: dice.sign()] * dice.uniform(0.82, 1.15)
    turn = turn @ cv2.getRotationMatrix2D((0, 0), dice.gauss(0, 4), 1)[:, :2]
    slack = max(0.0, WIDE_SIZE[0] * float(np.abs(turn).max()) - SIDE) / 2
    offset = SIDE / 2 - turn @ WIDE_SIZE / 2 + [dice.uniform(-slack, slack) for _ in "xy"]
    photo = cv2.imdecode(np.frombuffer(scene.jpeg, np.uint8), cv2.IMREAD_COLOR)
    assert photo is not None
    flags = dice.choice((cv2.INTER_LINEAR, cv2.INTER_CUBIC))
    pixels = cv2.warpAffine(
        photo, np.hstack([turn, offset[:, None]]), (SIDE, SIDE), flags=flags, borderMode=cv2.BORDER_REPLICATE
    )

    # Blade, head, two offsets, the weight of the offsets, and whether the cell counts.
    truth = np.zeros((*_CELLS.shape[:2], 8), np.float32)
    truth[..., 7] = 1
    for key in scene.keys:
        neck, tip, head = (turn @ point + offset for point in (key.neck, key.tip, key.head))
        length = np.hypot(*(tip - neck))
        along = np.clip((_CELLS - neck) @ (tip - neck) / length**2, 0.2, 0.85)
        apart = np.linalg.norm(_CELLS - neck - along[..., None] * (tip - neck), axis=-1) / max(
            5.5, 0.45 * key.blade_width
        )
        if key.shown < LEAST_SHOWN or np.abs((neck + tip - SIDE) / 2).max() > SIDE / 2:
            truth[apart < 2, 7] = 0
            continue
        blade = np.clip(2.5 - 1.7 * apart, 0, 1)
        nearest = blade > truth[..., 0]
        truth[nearest, 0] = blade[nearest]
        truth[nearest, 2:6] = np.concatenate([neck - _CELLS, tip - _CELLS], -1)[nearest] / REACH
        truth[nearest, 6] = blade[nearest] / blade.sum() ** 0.7 * REACH / length
        truth[np.linalg.norm(_CELLS - head, axis=-1) < key.head_radius, 1] = 1
    return [input_of(pixels, dice), truth]


def losses_of(outputs: list[Tensor], truths: list[Tensor]) -> dict[str, Tensor]:
    marks, truth = outputs[0].permute(0, 2, 3, 1), truths[0]
    surprise = functional.binary_cross_entropy_with_logits(marks[..., :2], truth[..., :2], reduction="none")
    # Blade cells are few, and a small blade's are fewest.
    weight = truth[..., 7] * (1 + 7 * truth[..., 6])
    # The app believes a cell most about the end that it is near.
    wanted = truth[..., 2:6].unflatten(-1, (2, 2))
    apart = torch.linalg.vector_norm(wanted, dim=-1) + 0.2
    strays = ((marks[..., 2:].unflatten(-1, (2, 2)) - wanted).abs().sum(-1) * apart.mean(-1, keepdim=True) / apart).sum(
        -1
    )
    return {
        "blade": (surprise[..., 0] * weight).mean() * 30,
        "head": surprise[..., 1].mean() * 4,
        "offsets": (strays * truth[..., 6]).sum() / len(marks),
    }


def figures_of(outputs: list[Tensor], truths: list[Tensor]) -> dict[str, Tensor]:
    marks, truth = outputs[0].permute(0, 2, 3, 1), truths[0]
    on_blade, marked = truth[..., 0] > 0.9, marks[..., 0] > 0
    strays = torch.linalg.vector_norm(marks[..., 4:] - truth[..., 4:6], dim=-1)
    lengths = torch.linalg.vector_norm(truth[..., 4:6] - truth[..., 2:4], dim=-1)
    return {
        "blade cells marked": marked[on_blade].float().mean(),
        "marks on a blade": (truth[..., 0] > 0)[marked].float().mean(),
        "median tip error in blade lengths": (strays / lengths)[on_blade].median(),
    }
