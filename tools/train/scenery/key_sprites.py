"""Paints a key as seen from above: grooves, stamps, dimples, a plastic head, and the wall of its edge."""

from dataclasses import dataclass

import cv2
import numpy as np

from .brush import blank, blur, depth_in, oval, over, scaled, size_of, slopes, stroke, swept, tinted, unit, write
from .dice import Array, Dice, Size, rgb
from .grounds import room
from .key_shapes import KeyShape
from .metal import METALS, draw_room, metal_colour, mirror, shade_metal

MARGIN = 2.5


@dataclass
class Surroundings:
    ground: Array
    shadow: Array
    # The way to the main lamp, in the key's own axes.
    to_lamp: Array
    diffuse: bool


@dataclass
class Sprite:
    colours: Array
    alpha: Array
    # From millimetres to the sprite's pixels.
    from_mm: Array


def grooves(dice: Dice, shape: KeyShape, x: Array, y: Array) -> Array:
    if shape.kind == "lever":
        return np.broadcast_to(
            -(np.minimum(np.abs(y), shape.width / 2) ** 2) / shape.width * dice.chance(0.6), (y.size, x.size)
        ) * (x > 0)
    relief = np.zeros((y.size, x.size), np.float32)
    start = dice.uniform(shape.head_front - 3, 1)
    for _ in range(dice.choice((0, 1, 2, 2, 3, 3, 4))):
        middle, half = dice.uniform(-0.5, 0.5) * shape.width, dice.uniform(0.3, 1.5)
        if dice.chance(0.2):
            middle, half = dice.sign() * shape.width / 2, dice.uniform(0.1, 0.45) * shape.width
        sides = np.minimum((half + y - middle) * dice.spread(0.3, 4), (half - y + middle) * dice.spread(0.3, 4))
        run_out = (x - start - dice.uniform(0, 2)) * dice.uniform(0.1, 0.5)
        relief = np.minimum(relief, -np.clip(np.minimum(sides, run_out), 0, dice.uniform(0.3, 1)))
    return relief


def milled_bands(dice: Dice, shape: KeyShape, x: Array, y: Array) -> Array:
    """Stripes along the blade that catch or miss the light, often with a sharper edge than the key's own."""
    light = np.zeros((y.size, x.size), np.float32)
    for _ in range(dice.randint(1, 4)):
        middle, half = (
            dice.choice((-0.5, 0.5, dice.uniform(-0.5, 0.5), dice.uniform(-0.5, 0.5))) * shape.width,
            dice.spread(0.15, 2.2),
        )
        along = np.clip((x - dice.uniform(-4, 8)) * dice.spread(0.1, 5), 0, 1) * (
            1 + 0.4 * np.sin(x * dice.uniform(0.05, 0.3) + dice.angle())
        )
        light += np.clip((half - np.abs(y - middle)) * 6, 0, 1) * along * dice.gauss(-0.2, 1.2)
    return np.exp(tinted(light, dice.tint(0.12)))


def glint(dice: Dice, ground: Array, size: Size, per_mm: float) -> Array:
    """Polished metal that mirrors the ground or the lamp."""
    colour = (
        ground * dice.spread(0.7, 1.4) * dice.tint(0.08)
        if dice.chance(0.65)
        else dice.choice(METALS) * dice.spread(0.4, 2)
    )
    return tinted(
        np.exp(
            dice.noise(size, per_mm * dice.spread(0.2, 1), dice.spread(1, 10), dice.choice((0, 1.57)))
            * dice.spread(0.04, 0.4)
        ),
        colour,
    )


def printed(dice: Dice, size: Size, per_mm: float) -> Array:
    """A novelty key's picture: a club's stripes, or blots of any colour."""
    if dice.chance(0.4):
        return room(dice, size, per_mm)
    picture = tinted(np.ones(size[::-1], np.float32), dice.colour(0.8))
    for _ in range(dice.randint(1, 3)):
        blots = dice.noise(size, per_mm * dice.spread(3, 14), dice.choice((1, 1, 20))) - dice.uniform(0, 1)
        picture = over(picture, dice.colour(0.7), np.clip(blots * 8, 0, 1))
    return picture


def lands(dice: Dice, shape: KeyShape, x: Array, y: Array, depth: Array) -> Array:
    """Where a blade is milled thinner along an edge. Often only its burr shows where such a land ends."""
    side = -1 if dice.chance(0.75) else 1
    land = np.clip((side * y - shape.width * dice.uniform(-0.05, 0.4)) * 6, 0, 1) * np.clip(
        (x - dice.uniform(-5, 5)) * dice.spread(0.2, 3), 0, 1
    )
    if dice.chance(0.6):
        land = land * np.clip(dice.uniform(0.2, 1.2) + np.sin(x * dice.spread(0.08, 0.5) + dice.angle()), 0, 1)
    return land * (1 - dice.uniform(0.2, 1) * np.clip(1.5 - depth / dice.uniform(0.08, 0.25), 0, 1))


def dimples(dice: Dice, shape: KeyShape, x: Array, y: Array) -> Array:
    relief = np.zeros((y.size, x.size), np.float32)
    milled = dice.chance(0.45)
    for row in [dice.uniform(-0.33, 0.33) * shape.width for _ in range(dice.randint(1, 2))]:
        for along in np.arange(dice.uniform(3, 8), shape.tip - 2, dice.uniform(2.8, 4.5)):
            radius = dice.uniform(0.6, 1.7)
            if milled:
                slope = (np.sign(row) * y + 0.5) * dice.uniform(0, 0.8)
                relief = np.minimum(relief, -np.maximum(slope, 0) * (np.abs(x - float(along)) < radius))
            else:
                relief = np.minimum(relief, (np.hypot(x - float(along), y - row) - radius) * 0.7)
    return relief


def stamps(dice: Dice, shape: KeyShape, depth: Array, from_mm: Array, per_mm: float) -> Array:
    width, height = size_of(depth)
    centre = shape.head_centre * per_mm + from_mm[:2, 2]
    turned = blank((height, width))
    for _ in range(dice.randint(0, 3)):
        write(
            turned,
            dice,
            centre[::-1] + np.array([dice.uniform(-10, -4), dice.uniform(-3, 10)]) * per_mm,
            dice.uniform(2, 5) * per_mm,
        )
    marks = np.ascontiguousarray(turned.T)
    if dice.chance(0.3):
        stroke(
            marks,
            oval(
                centre + 3 * per_mm * np.array([1, 0]), (per_mm * dice.uniform(3, 8), per_mm * 8), 0, dice.uniform(2, 6)
            ),
            per_mm * 0.4,
        )
    relief = unit(marks)
    if dice.chance(0.3):
        relief += depth > dice.uniform(0.7, 2)
    if dice.chance(0.2):
        pitch = np.float32(6 / per_mm / dice.uniform(0.9, 1.8))
        across, down = (
            np.arange(width, dtype=np.float32)[None] * pitch,
            np.arange(height, dtype=np.float32)[:, None] * pitch,
        )
        relief += (depth > 1.5) * np.sin(across + down) * (np.sin(across - down) if dice.chance(0.6) else 1)
    relief[:, int(shape.head_front * per_mm + from_mm[0, 2] - per_mm) :] = 0
    return relief * (dice.sign() * dice.uniform(0.06, 0.35))


def paint_key(dice: Dice, shape: KeyShape, per_mm: float, around: Surroundings) -> Sprite:
    reach = max(shape.upper.max(), shape.lower.max()) + MARGIN
    size = (int((shape.tip - shape.xs[0] + 2 * MARGIN) * per_mm), int(2 * reach * per_mm))
    from_mm = np.array([[per_mm, 0, (MARGIN - shape.xs[0]) * per_mm], [0, per_mm, reach * per_mm], [0, 0, 1]])
    x = ((np.arange(size[0]) - from_mm[0, 2]) / per_mm).astype(np.float32)[None]
    y = ((np.arange(size[1]) - from_mm[1, 2]) / per_mm).astype(np.float32)[:, None]

    # Filled at three times the size, as a polygon's own smoothing would widen it.
    large = blank((3 * size[0], 3 * size[1]))
    for value, points in [(255, shape.outline), *((0, hole) for hole in shape.holes)]:
        cv2.fillPoly(
            large, [np.round(((points * per_mm + from_mm[:2, 2]) * 3 + 1) * 16).astype(np.int32)], (value,), shift=4
        )
    face = unit(cv2.resize(large, size, interpolation=cv2.INTER_AREA))
    depth = np.maximum(depth_in(face) - 1 + face - 0.5, 0) / np.float32(per_mm)

    bevel = dice.spread(0.08, 0.5)
    channels = grooves(dice, shape, x, y)
    relief = channels + stamps(dice, shape, depth, from_mm, per_mm)
    relief -= np.maximum(1 - depth / bevel, 0) ** 2 * bevel * dice.spread(0.2, 1.3)
    pits = dimples(dice, shape, x, y) if shape.kind == "uncut" and dice.chance(0.9) else np.zeros_like(face)
    relief += pits
    # The hardest key to trace is a dull one, in the colour of its own shadow.
    dull = dice.chance(0.85 if around.diffuse else 0.3) and around.shadow.max() < 2.5 * around.shadow.min()
    colour = (
        np.maximum(around.shadow + (around.ground - around.shadow) * dice.random() ** 3, 0.03)
        * np.exp(dice.gauss(0.03, 0.18))
        * dice.tint(0.04)
        if dull
        else metal_colour(dice, around.ground)
    )
    colours = shade_metal(
        dice, relief.astype(np.float32), per_mm, colour, dice.uniform(0.08, 0.5) if dull else dice.uniform(0.15, 1.7)
    )
    # A dark pit at the edge looks much like a cut.
    colours = scaled(colours, np.exp(np.clip(-4 * pits, 0, 1) * dice.triangular(-2.5, 0.5, 0)))
    if dull and dice.chance(0.75):
        # Its grooves may still catch the lamp.
        lit = np.clip(slopes(blur(channels.astype(np.float32), 0.5) * np.float32(per_mm))[1] * 3, -1, 1)
        glints = np.exp(-(((lit - dice.uniform(-1, 1)) / 0.25) ** 2)) * np.abs(lit) * dice.uniform(0, 1.8)
        colours = scaled(colours, np.exp(lit * dice.gauss(0, 0.6) + np.abs(lit) * dice.gauss(0, 0.4) + glints))
    across, down = slopes(blur(face, 0.2 * per_mm))
    if dice.chance(0.6):
        facing = -(across * around.to_lamp[0] + down * around.to_lamp[1]) / (np.hypot(across, down) + 1e-4)
        rim = np.clip(1.5 - depth / dice.uniform(0.06, 0.2), 0, 1) * np.maximum(facing, 0) ** dice.spread(1, 12)
        colours += tinted(rim.astype(np.float32), colour * dice.spread(0.4, 5))
    if shape.kind != "lever" and dice.chance(0.1 if dull else 0.45):
        colours = colours * milled_bands(dice, shape, x, y)
    if shape.kind != "lever" and not dull and dice.chance(0.5):
        colours = over(colours, glint(dice, around.ground, size, per_mm), lands(dice, shape, x, y, depth))
    if dice.chance(0.1 if dull else 0.25):
        # Cutting and wear bare the brass under the plating.
        bared = np.clip(1.5 - depth / dice.uniform(0.15, 0.8), 0, 1) * np.clip(dice.noise(size, 4 * per_mm) + 0.6, 0, 1)
        colours = over(colours, colours * METALS[3] * dice.spread(0.3, 3), bared)
    if shape.kind != "lever" and dice.chance(0.1):
        colours = over(colours, printed(dice, size, per_mm), np.clip(depth / dice.spread(0.03, 0.5), 0, 1))
    if shape.kind != "lever" and dice.chance(0.6 if shape.kind == "two edges" else 0.14):
        across, down = slopes(
            blur(np.sqrt(np.minimum(depth, dice.uniform(1, 6))), per_mm * 0.3) * per_mm + relief * per_mm
        )
        plastic = rgb(1, 1, 1.05) * dice.spread(0.006, 0.07) if dice.chance(0.6) else dice.colour(1)
        capped = np.broadcast_to(x < shape.head_front + dice.uniform(-4, 1), face.shape)
        colours = over(colours, mirror(draw_room(dice, 0.4), across, down) ** 0.7 * plastic, capped)

    lean = dice.gauss(0, 0.4) * np.array([0.6, 0]) + dice.gauss(0, 0.4) * np.array([0, 1])
    alpha = np.maximum(face, swept(face, np.clip(lean * dice.choice((0.3, 0.5, 1)), -1.1, 1.1) * per_mm))
    across, down = slopes(blur(face, 0.5 * per_mm) * np.float32(2 * per_mm))
    if dice.chance(0.4):
        # Seen at a glance, a wall mirrors the table at its foot, so the table is let through.
        alpha = face + (alpha - face) * dice.uniform(0.1, 0.7)
    wall = (
        colour * dice.spread(0.15, 1.4)
        if dice.chance(0.75)
        else around.ground * dice.choice(METALS) * dice.uniform(0.25, 0.9)
    )
    walls = mirror(draw_room(dice, 0.6), across, down) ** 0.6 * tinted(
        np.exp(0.15 * dice.noise(size, per_mm * 0.4)), wall
    )
    return Sprite(over(walls, colours, face / np.maximum(alpha, 1e-3)), alpha, from_mm)
