"""The one kind of network that the app runs: core/recognition/network is its other half."""

from dataclasses import dataclass

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from scenery.dice import Array, Dice

BLACK_LEVEL = 16
LEAST_CONTRAST = 0.1
TINT_GAIN = 2
STRONGEST = 5
AROUND, FAINT, DETAIL_GAIN = 5, 0.04, 3
# In deviations above its mean, how far a result must rise to pass a ReLU.
LEAST_THRESHOLD = 0.3


@dataclass
class Step:
    """A convolution of an earlier step's result. Step 0 is the input."""

    source: int
    channels: int
    kernel: int = 3
    stride: int = 1
    # An earlier result of twice the size, to which this one is added once enlarged.
    plus: int | None = None
    # An output has no ReLU.
    output: bool = False


def plan_unet(levels: list[list[int]], rising: list[int], outputs: dict[int, int]) -> list[Step]:
    """The channels of each convolution at each halving, of the one at each doubling, and of the outputs by level."""
    steps: list[Step] = []
    skips = []
    for level in levels:
        for n, channels in enumerate(level):
            steps.append(Step(len(steps), channels, 3 if steps else 4, 1 if n else 2))
        skips.append(len(steps))
    latest = len(steps)
    for depth, channels in zip(range(len(levels) - 2, -1, -1), rising, strict=False):
        steps.append(Step(latest, levels[depth][-1], 1, plus=skips[depth]))
        steps.append(Step(len(steps), channels))
        latest = len(steps)
        if depth in outputs:
            steps.append(Step(latest, outputs[depth], 1, output=True))
    return steps


class UNet(nn.Module):
    def __init__(self, steps: list[Step]) -> None:
        super().__init__()
        self.steps = steps
        channels = [3, *(step.channels for step in steps)]
        self.convolutions = nn.ModuleList(
            nn.Conv2d(
                channels[step.source], step.channels, step.kernel, step.stride, (step.kernel - 1) // 2, bias=step.output
            )
            for step in steps
        )
        self.norms = nn.ModuleList(
            nn.Identity() if step.output else nn.BatchNorm2d(step.channels, momentum=0.03) for step in steps
        )

    @torch.no_grad()
    def thin(self) -> None:
        """Nudges each layer that a wide convolution reads towards mostly zeros, which the app skips."""
        for norm in list(self.norms)[:-2]:
            if isinstance(norm, nn.BatchNorm2d):
                norm.bias.sub_(0.01 * (norm.bias + LEAST_THRESHOLD * norm.weight.abs()).relu())

    def forward(self, pictures: Tensor) -> list[Tensor]:
        results = [pictures]
        for step, convolution, norm in zip(self.steps, self.convolutions, self.norms, strict=True):
            result = norm(convolution(results[step.source]))
            if not step.output:
                result = torch.relu_(result)
            if step.plus is not None:
                result = functional.interpolate(result, scale_factor=2) + results[step.plus]
            results.append(result)
        return [result for step, result in zip(self.steps, results[1:], strict=True) if step.output]


def input_of(pixels: Array, dice: Dice | None, inside: Array | None = None) -> Array:
    """As core/recognition/image/planes.ts makes it, from blue, green and red bytes; with dice, in altered colours."""
    levels = np.arange(256, dtype=np.float32)
    if dice and dice.chance(0.35):
        # Phones crush their shadows.
        black = np.float32(cv2.mean(pixels)[1] * dice.uniform(0.1, 0.45))
        levels = np.maximum(levels - black, levels * 0.15) * 255 / (255 - black)
    logs = cv2.LUT(pixels, np.log(levels + BLACK_LEVEL))
    mix = np.array([[0.11, 0.59, 0.3], [0, -TINT_GAIN, TINT_GAIN], [-TINT_GAIN, TINT_GAIN / 2, TINT_GAIN / 2]])
    if dice:
        mix[0] += mix[1] * dice.gauss(0, 0.07) + mix[2] * dice.gauss(0, 0.07)
        mix[1:] = (np.eye(2) + [[0, dice.gauss(0, 0.15)], [dice.gauss(0, 0.3), 0]]) @ mix[1:] * dice.spread(0.5, 1.3)
        mix *= dice.spread(0.7, 1.4)
    planes = cv2.transform(logs, mix)
    means, deviations = cv2.meanStdDev(planes, mask=inside)
    planes = cv2.transform(planes, np.hstack([np.eye(3), -means]))
    light, tint, blue = cv2.split(planes if inside is None else planes * inside[..., None])
    tint[::2, 1::2], tint[1::2, ::2] = blue[::2, 1::2], blue[1::2, ::2]
    detail = light - cv2.blur(light, (AROUND, AROUND), borderType=cv2.BORDER_CONSTANT)
    gain = np.float32(1 / (deviations[0, 0] + LEAST_CONTRAST))
    planes = cv2.merge([light * gain, tint * gain, DETAIL_GAIN * detail / (np.abs(detail) + FAINT)])
    return np.clip(planes if inside is None else planes * inside[..., None], -STRONGEST, STRONGEST)
