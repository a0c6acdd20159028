"""What the tracer learns from a strip along a key: each column's two edges, the neck and tip, and what is hidden."""

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from scenery.dice import Array, Dice, heading
from scenery.scenes import CLOSE_BLADE, CLOSE_NECK, CLOSE_SIZE, KeyTruth, Scene
from unet import input_of, plan_unet

STEPS = plan_unet([[24], [24, 24], [48, 48], [60, 60, 60]], [48, 24, 12], {0: 4, 1: 8})
WIDTH, HEIGHT = 224, 112
# Where each column and row lies, in blade lengths from the neck: dense on the blade, sparse on the head.
COLUMNS = np.interp(np.arange(WIDTH), [0, 40, 54, 223], [-1.25, -0.25, -0.08, 1.2])
ROWS = np.interp(np.arange(HEIGHT), [0, 14, 22, 89, 97, 111], [-0.74, -0.33, -0.22, 0.22, 0.33, 0.74])
# What a close-up must hold: the strip less its corners, where no key reaches.
HELD = np.array(
    [(x, side * y) for x, y in ((-1.25, 0.36), (-0.85, 0.68), (-0.3, 0.68), (1.2, 0.33)) for side in (-1, 1)]
)
CONSTANTS = {"columns": COLUMNS.round(5).tolist(), "rows": ROWS.round(5).tolist(), "held": HELD.tolist()}
LEVER_FROM, LEVER_BREADTH = 1 / 3, 2.5
_GRID = np.stack(np.meshgrid(COLUMNS, ROWS), -1).astype(np.float32)


def edges_of(outline: Array, hidden: Array) -> Array:
    """For each column: the top and bottom edge's rows, whether each is hidden, and whether the key is there."""
    x, y = outline.T
    crossing = np.nonzero(np.floor(x[1:]) != np.floor(x[:-1]))[0]
    columns = np.floor(np.maximum(x[crossing], x[crossing + 1])).astype(int)
    rows = y[crossing] + (y[crossing + 1] - y[crossing]) * (columns - x[crossing]) / (x[crossing + 1] - x[crossing])
    order = np.argsort(rows)
    edges = np.zeros((5, WIDTH), np.float32)
    for side, inwards in enumerate((order[::-1], order)):
        edges[side, columns[inwards]] = rows[inwards]
        edges[2 + side, columns[inwards]] = hidden[crossing[inwards]]
    edges[4, columns] = 1
    return edges


def misplacement(dice: Dice, key: KeyTruth | None) -> tuple[Array, Array, bool]:
    """A neck and tip as the finder might give them, and whether they are near enough to be that key's."""
    neck, tip = (key.neck, key.tip) if key else (CLOSE_NECK, CLOSE_NECK + np.array([CLOSE_BLADE, 0]))
    if key and dice.chance(0.03):
        return (neck + tip) / 2 - [dice.uniform(0, 120), 0], neck - [dice.uniform(80, 170), dice.gauss(0, 15)], False
    if key and dice.chance(0.25 if key.lever else 0.04):
        tip = tip - [dice.uniform(0, 0.45) * CLOSE_BLADE, 0]
    error = CLOSE_BLADE * dice.choice((0.015, 0.03, 0.04, 0.06))
    return (
        neck + [dice.gauss(0, 1.3 * error), dice.gauss(0, 0.7 * error)],
        tip + [dice.gauss(0, error), dice.gauss(0, 0.8 * error)],
        bool(key),
    )


def second_look(dice: Dice, key: KeyTruth) -> tuple[Array, Array, float]:
    """A lever key's second strip, which its bit fills, as in core/recognition/trace/strip.ts."""
    along = (key.tip - key.neck) * (1 - LEVER_FROM)
    across = np.array([-along[1], along[0]])
    near_tip = key.outline[(key.outline - key.tip) @ along > -0.75 * along @ along]
    offsets = (near_tip - key.tip) @ across / (along @ along)
    tip = key.tip + across * dice.gauss((offsets.max() + offsets.min()) / 2, 0.025)
    breadth = float(np.clip(LEVER_BREADTH * np.ptp(offsets), 1, 2.5))
    return tip - along * dice.gauss(1, 0.06), tip + np.array([dice.gauss(0, 5), dice.gauss(0, 2)]), breadth


def within_close_up(dice: Dice, breadth: float) -> Array:
    """The strip's pixels that lie in an upright box round `HELD`, for a key at any turn."""
    ways = np.stack([heading(turn) for turn in dice.angle() + np.array([0, np.pi / 2])]) * [1, breadth]
    reach = HELD @ ways.T
    return cv2.inRange(cv2.transform(_GRID, ways), reach.min(0), reach.max(0)) // 255


def example_of(scene: Scene, dice: Dice) -> list[Array]:
    key = scene.keys[0] if scene.keys else None
    neck, tip, is_key = misplacement(dice, key)
    breadth = dice.spread(0.88, 1.12)
    if key and key.lever and is_key and dice.chance(0.6):
        neck, tip, wider = second_look(dice, key)
        breadth *= wider
    along = tip - neck
    axes = np.stack([along, np.array([-along[1], along[0]]) * dice.sign() * breadth], 1)
    places = cv2.transform(_GRID, np.hstack([axes, neck[:, None]]))
    photo = cv2.imdecode(np.frombuffer(scene.jpeg, np.uint8), cv2.IMREAD_COLOR)
    assert photo is not None
    x, y = cv2.split(places)
    pixels = cv2.remap(photo, x, y, dice.choice((cv2.INTER_LINEAR, cv2.INTER_CUBIC)))
    inside = cv2.inRange(places, np.zeros(2), np.array(CLOSE_SIZE) - 1.0) // 255 & within_close_up(dice, breadth)
    outward, border = heading(dice.choice((0, 3.14, dice.angle())) + dice.gauss(0, 0.3)), np.inf
    if dice.chance(0.15):
        border = float((neck + along / 2) @ outward) + CLOSE_BLADE * dice.uniform(0.3, 1.3)
        inside[places @ outward.astype(np.float32) >= border] = 0

    edges, marks = np.zeros((5, WIDTH), np.float32), np.zeros(5, np.float32)
    if key and is_key:

        def to_strip(points: Array) -> Array:
            x, y = np.linalg.inv(axes) @ (points - neck).T
            return np.stack([np.interp(x, COLUMNS, np.arange(WIDTH)), np.interp(y, ROWS, np.arange(HEIGHT))], 1)

        edges = edges_of(to_strip(key.outline), key.hidden | (key.outline @ outward > border))
        marks[:] = [*to_strip(np.stack([key.neck, key.tip]))[:, 0], 1, key.lever, key.shown < 0.3]
    return [input_of(pixels, dice, inside), edges, marks]


def edge_logits(fine: Tensor) -> Tensor:
    """Each cell speaks for two columns: (picture, side, column, row of cells)."""
    count, _, rows, columns = fine.shape
    return fine.reshape(count, 2, 2, rows, columns).permute(0, 1, 4, 2, 3).reshape(count, 2, 2 * columns, rows)


def place_loss(logits: Tensor, pixel: Tensor, cell: int) -> tuple[Tensor, Tensor]:
    """The surprise at a place, shared between its two nearest cells, and the expected place's error in pixels."""
    place = ((pixel - (cell - 1) / 2) / cell).clamp(0, logits.shape[-1] - 1.001)
    low = place.long()[..., None]
    share, odds = place - low[..., 0], logits.log_softmax(-1)
    surprise = -(odds.gather(-1, low)[..., 0] * (1 - share) + odds.gather(-1, low + 1)[..., 0] * share)
    expected = odds.exp() @ torch.arange(logits.shape[-1], dtype=torch.float32)
    return surprise, (expected - place).abs() * cell


def losses_of(outputs: list[Tensor], truths: list[Tensor]) -> dict[str, Tensor]:
    (coarse, fine), (edges, marks) = outputs, truths
    is_key, present, hidden = marks[:, 2], edges[:, 4:], edges[:, 2:4]
    on_blade = torch.arange(WIDTH) > marks[:, None, :1]
    weight = present * (1 - 0.85 * hidden) * (0.5 + 0.5 * on_blade)
    surprise, error = place_loss(edge_logits(fine.contiguous()), edges[:, :2], 2)
    by_column = coarse.mean(2) * 8
    end_surprise, end_error = place_loss(by_column[:, :2], marks[:, :2], 4)

    rows = ((edges[:, :2, 1::4] - 1.5) / 4).round().long().clamp(0, HEIGHT // 4 - 1)
    hidden_logits = coarse[:, 3].gather(1, rows)
    bce = functional.binary_cross_entropy_with_logits
    whole = coarse[:, 4:6].mean((2, 3)) * 8
    # The app runs the finest steps only round these rough edges.
    rough_surprise, _ = place_loss(coarse[:, 6:].transpose(2, 3).repeat_interleave(4, 2), edges[:, :2], 4)
    return {
        "edges": ((surprise + 0.7 * torch.log1p(2 * error)) * weight).sum() / weight.sum() * 2,
        "rough edges": (rough_surprise * weight).sum() / weight.sum() * 0.5,
        "ends": ((end_surprise + 0.3 * torch.log1p(end_error)) * is_key[:, None]).mean() * 0.4,
        "present": bce(by_column[:, 2], present[:, 0].reshape(len(edges), -1, 4).mean(-1), is_key[:, None]) * 2,
        "hidden": bce(hidden_logits, hidden[:, :, 1::4], present[:, :, 1::4].expand(-1, 2, -1)) * 2,
        "key": bce(whole[:, 0], is_key, 1 - marks[:, 4]) * 0.8,
        "lever": bce(whole[:, 1], marks[:, 3], is_key) * 0.3,
    }


def figures_of(outputs: list[Tensor], truths: list[Tensor]) -> dict[str, Tensor]:
    (coarse, fine), (edges, marks) = outputs, truths
    seen = (edges[:, 4:] * (1 - edges[:, 2:4]) * (torch.arange(WIDTH) > marks[:, None, :1])) > 0
    errors = place_loss(edge_logits(fine.contiguous()), edges[:, :2], 2)[1][seen]
    return {
        "median edge error in pixels": errors.median(),
        "edge within a pixel": (errors < 1).float().mean(),
        "key told from no key": ((coarse[:, 4].mean((1, 2)) > 0) == (marks[:, 2] > 0)).float().mean(),
    }
