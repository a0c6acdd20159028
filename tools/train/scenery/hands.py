"""Palms to lie on, and fingers to hold a key between."""

import numpy as np

from .brush import blank, blur, depth_in, fill, oval, over, slopes, stroke, tinted, unit
from .dice import Array, Dice, heading, rgb
from .stage import Stage


def skin_colour(dice: Dice) -> Array:
    return dice.spread(0.1, 0.9) * np.exp(rgb(0, -0.75, -1.05) * dice.uniform(0.5, 1.45)) * dice.tint(0.07)


class Hand:
    """Rounded parts that are shaded as one skin."""

    def __init__(self, stage: Stage, colour: Array) -> None:
        self.stage, self.colour, self.dice = stage, colour, stage.dice
        self.relief = np.zeros(stage.size[::-1], np.float32)
        self.mask, self.creases, self.nails = (blank(stage.size) for _ in range(3))

    def part(self, mask: Array, radius: float) -> None:
        if mask.any():
            depth = np.minimum(depth_in(mask / 255), radius)
            self.relief = np.maximum(self.relief, np.sqrt(depth * (2 * radius - depth)))
            self.mask |= mask

    def finger(self, end: Array, angle: float, length: float, width: float, nail: bool = False) -> None:
        """From its tip at `end`, back along `angle`. Lengths are millimetres."""
        dice, per_mm = self.dice, self.stage.per_mm
        joints, bend = [end], dice.gauss(0, 0.12)
        mask = blank(self.stage.size)
        for n in range(3):
            joints.append(joints[-1] + heading(angle + n * bend) * length * per_mm / 3)
            stroke(mask, np.array(joints[-2:]), width * per_mm * (1 + 0.07 * n))
            across = heading(angle + 1.57 + dice.gauss(0, 0.1)) * width * per_mm * 0.45
            for apart in range(dice.randint(1, 3)):
                at = joints[-1] + heading(angle) * apart * per_mm * 1.3
                stroke(self.creases, np.array([at - across, at + across]), per_mm * 0.5, dice.randint(80, 255))
        self.part(mask, width * per_mm / 2)
        if nail:
            fill(self.nails, oval(end, (width * per_mm * 0.4, width * per_mm * 0.32), angle, 2.6))

    def lay(self, height: float) -> None:
        dice, per_mm, size = self.dice, self.stage.per_mm, self.stage.size
        across, down = slopes(blur(self.relief + dice.noise(size, per_mm * 18) * per_mm * 0.6, per_mm * 0.4))
        lamp = -self.stage.lamps[0].cast.astype(np.float32) * 0.7
        lit = np.clip((1 - across * lamp[0] - down * lamp[1]) / np.sqrt(1 + across**2 + down**2), 0, 1.3)
        contrast = dice.uniform(0.3, 0.95)
        light = np.log(1 - contrast + contrast * lit) - blur(unit(self.creases), per_mm * 0.25) * dice.uniform(0.2, 0.9)
        light += (
            dice.noise(size, per_mm * 0.5, dice.spread(1, 6)) * dice.spread(0.01, 0.08)
            + dice.noise(size, per_mm * 9) * 0.07
        )
        colours = np.exp(tinted(light, rgb(0.85, 1.1, 1.15))) * self.colour
        nail = colours * rgb(1.1, 1.25, 1.4) * dice.uniform(0.9, 1.4)
        self.stage.lay(over(colours, nail, unit(self.nails)), blur(unit(self.mask), per_mm * 0.15), height, True)


def lay_palm(stage: Stage, under: Array, colour: Array, angle: float) -> None:
    """An open hand, with some point of its palm or fingers at `under`."""
    dice, per_mm, hand = stage.dice, stage.per_mm, Hand(stage, colour)
    splay = dice.uniform(0, 0.13)
    along, across = heading(angle) * per_mm, heading(angle + 1.57) * per_mm * dice.sign()
    centre = under - along * dice.uniform(-15, 85) + across * dice.gauss(0, 12)
    palm = fill(blank(stage.size), oval(centre, (50 * per_mm, 40 * per_mm), angle, 3))
    hand.part(stroke(palm, np.array([centre, centre - along * 300]), 56 * per_mm), 10 * per_mm)
    for side, length in zip((-1.5, -0.5, 0.5, 1.5, 2.2), (62, 76, 82, 74, 60), strict=True):
        thumb = side > 2
        root = centre + along * (-15 if thumb else 35) + across * side * (15 if thumb else 19)
        way = along + across * (dice.uniform(0.3, 1) if thumb else side * splay)
        hand.finger(root + way * length, float(np.arctan2(-way[1], -way[0])), length, dice.uniform(16, 19))
    for _ in range(dice.randint(3, 14)):
        at, bearing, bow = (
            centre + (along * dice.gauss(0, 22) + across * dice.gauss(0, 18)),
            dice.angle(),
            dice.gauss(0, 0.15),
        )
        line = at + np.cumsum([heading(bearing + bow * n) * per_mm * 6 for n in range(dice.randint(3, 9))], 0)
        stroke(hand.creases, line, per_mm * dice.uniform(0.3, 0.9), dice.randint(50, 255))
    hand.lay(dice.uniform(8, 40))


def lay_fist(stage: Stage, grip: Array, angle: float, colour: Array) -> None:
    """The fingers behind a pinched key, and the hand that they come from along `angle`."""
    dice, per_mm, hand = stage.dice, stage.per_mm, Hand(stage, colour)
    side = dice.sign()
    for n in range(dice.randint(1, 4)):
        end = grip + heading(angle + side * 1.2) * per_mm * (n * 17 + dice.gauss(3, 5))
        hand.finger(end, angle + side * dice.uniform(0.1, 0.7), 70, dice.uniform(15, 19), dice.chance(0.2))
    wrist = grip + heading(angle + side * 0.2) * per_mm * 95
    hand.part(
        stroke(blank(stage.size), np.array([wrist, wrist + heading(angle) * per_mm * 200]), 75 * per_mm), 20 * per_mm
    )
    hand.lay(dice.uniform(15, 50))


def lay_thumb(stage: Stage, end: Array, angle: float, colour: Array) -> None:
    hand = Hand(stage, colour)
    hand.finger(end, angle, 80, stage.dice.uniform(14, 21), stage.dice.chance(0.85))
    hand.lay(stage.dice.uniform(1.5, 5))
