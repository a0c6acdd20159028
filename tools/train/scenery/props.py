"""Things that are not keys, many of them long and shiny."""

import numpy as np

from .brush import blank, blur, depth_in, fill, oval, over, slopes, stroke, unit
from .dice import Array, heading
from .grounds import lettering, stripes
from .metal import draw_room, metal_colour, mirror
from .stage import Stage


def lay_solid(
    stage: Stage, mask: Array, radius: float, metal: bool, ridges: Array | None = None, height: float = 0
) -> None:
    dice, alpha = stage.dice, unit(mask)
    if not mask.any():
        return
    pixels = radius * stage.per_mm
    depth = np.minimum(depth_in(alpha), pixels)
    relief = np.sqrt(depth * (2 * pixels - depth)) + (0 if ridges is None else ridges)
    shine = mirror(draw_room(dice, dice.uniform(0.5, 1.4) if metal else 0.35), *slopes(blur(relief, 0.7)))
    colours = shine * metal_colour(dice, dice.colour()) if metal else shine**0.6 * dice.colour(0.6)
    if not metal and dice.chance(0.3):
        colours = over(colours, dice.colour(), lettering(dice, stage.size, stage.per_mm * dice.uniform(2, 7)))
    stage.lay(colours, alpha, height or min(2 * radius + 1, 6))


def lay_ring(stage: Stage, through: Array, angle: float) -> None:
    """A ring through a key's hole, often with a tag."""
    dice, per_mm = stage.dice, stage.per_mm
    radius = dice.uniform(8, 17) * per_mm
    centre = through + heading(angle) * radius
    if dice.chance(0.55):
        angle += dice.gauss(0, 0.6)
        half = dice.uniform(14, 28) * per_mm
        tag = oval(
            centre + heading(angle) * (radius + half * 0.8),
            (half, half * dice.uniform(0.35, 0.8)),
            angle,
            dice.uniform(2, 10),
        )
        lay_solid(stage, fill(blank(stage.size), tag), 1, dice.chance(0.15))
    wire = stroke(
        blank(stage.size), oval(centre, (radius, radius * dice.uniform(0.7, 1)), angle), per_mm * dice.uniform(1, 2.2)
    )
    lay_solid(stage, wire, 0.8, True)


def lay_long_thing(stage: Stage, start: Array, angle: float, length: float) -> None:
    """A pen, a screw, a cable, a spoon or a lolly, from `start` for `length` millimetres."""
    dice, per_mm, mask = stage.dice, stage.per_mm, blank(stage.size)
    way = heading(angle) * per_mm
    end, style = start + way * length, dice.random()
    if style < 0.3:
        width = dice.uniform(5, 13)
        stroke(mask, np.array([start - way * dice.uniform(0, 110), end - way * 8]), width * per_mm)
        fill(mask, oval(end - way * 12, (14 * per_mm, width * per_mm / 2), angle, 1.2))
        lay_solid(stage, mask, width / 2, dice.chance(0.25))
        if dice.chance(0.5):
            band = np.array([start, start + way * dice.uniform(-40, 20)])
            lay_solid(
                stage, stroke(blank(stage.size), band, per_mm * width * dice.uniform(0.3, 1.2)), 3, dice.chance(0.5)
            )
    elif style < 0.55:
        width = dice.uniform(3, 7)
        fill(mask, oval((start + end) / 2, (length * per_mm / 2, width * per_mm / 2), angle, dice.uniform(4, 20)))
        fill(mask, oval(start, (dice.uniform(1.2, 3.5) * per_mm, width * per_mm * dice.uniform(0.7, 1.2)), angle, 6))
        thread = np.sin(stripes(stage.size, angle + 0.15, max(per_mm * 0.25, 0.4))) * per_mm * 0.25 * dice.chance(0.6)
        lay_solid(stage, mask, width / 2, True, thread)
    elif style < 0.75:
        bow, width = dice.gauss(0, 0.08), dice.uniform(2, 7)
        line = np.cumsum([heading(angle + bow * n + np.sin(n * bow * 4)) * per_mm * 6 for n in range(-14, 15)], 0)
        lay_solid(stage, stroke(mask, line - line[14] + start, width * per_mm), width / 2, False)
    else:
        width, metal = dice.uniform(3, 10), dice.chance(0.15)
        stick = oval(
            start + way * length * (1.5 if metal else 0.5),
            (length * per_mm * (1.6 if metal else 0.55), width * per_mm / 2),
            angle,
            8,
        )
        lay_solid(stage, fill(mask, stick), 1, metal)
        radii = (dice.uniform(8, 35) * per_mm, dice.uniform(7, 35) * per_mm)
        lay_solid(
            stage,
            fill(
                blank(stage.size),
                oval(start - heading(angle) * radii[0], radii, angle + dice.gauss(0, 0.5), dice.uniform(2, 12)),
            ),
            2,
            metal,
        )


def lay_vessel(stage: Stage, neck: Array, angle: float, length: float) -> None:
    """A bottle, a lamp or a cup on a stem: round in section, with a body where a key has its head."""
    dice = stage.dice
    along = np.linspace(-dice.spread(0.4, 2.5), dice.spread(0.8, 1.6), 40)
    knots = np.linspace(along[0], along[-1], dice.randint(5, 12))
    widths = [dice.uniform(0.2, 0.55) if knot < 0 else dice.spread(0.04, 0.25) for knot in knots]
    radii = np.convolve(np.interp(along, knots, widths), np.ones(3) / 3, "same")
    side = (np.concatenate([along + 1j * radii, (along - 1j * radii)[::-1]])) * np.exp(1j * angle)
    outline = neck + np.stack([side.real, side.imag], 1) * length * stage.per_mm
    lay_solid(stage, fill(blank(stage.size), outline), length * dice.uniform(0.2, 0.5), dice.chance(0.5))


def lay_tiles(stage: Stage, at: Array, angle: float) -> None:
    """Rows of buttons, books or tiles, whose gaps run like a toothed blade."""
    dice, per_mm = stage.dice, stage.per_mm
    pitch = (dice.spread(5, 30) * per_mm, dice.spread(8, 60) * per_mm)
    gap, lean, masks = dice.spread(1, 8) * per_mm, dice.gauss(1.57, 0.4), [blank(stage.size) for _ in range(3)]
    for column in range(-dice.randint(0, 5), dice.randint(2, 8)):
        for row in range(-dice.randint(1, 3), dice.randint(1, 3)):
            centre = (
                at
                + heading(angle) * column * (pitch[0] + gap / 2)
                + heading(angle + lean) * (row + 0.5) * (pitch[1] + gap)
            )
            fill(dice.choice(masks), oval(centre, (pitch[1] / 2, pitch[0] / 2), angle + lean, 6))
    for mask in masks:
        lay_solid(stage, mask, 0.7, False)


def lay_prop(stage: Stage) -> None:
    dice, per_mm = stage.dice, stage.per_mm
    at, style = dice.place(stage.size), dice.random()
    if style < 0.5:
        lay_long_thing(stage, at, dice.angle(), dice.uniform(15, 60))
    elif style < 0.67:
        radius = dice.uniform(7, 15) * per_mm
        ridges = lettering(dice, stage.size, 4 * per_mm) * per_mm * 0.3
        lay_solid(stage, fill(blank(stage.size), oval(at, (radius, radius))), 0.6, True, ridges)
    elif style < 0.75:
        lay_ring(stage, at, dice.angle())
    else:
        radii = (dice.uniform(10, 45) * per_mm, dice.uniform(6, 28) * per_mm)
        lay_solid(
            stage,
            fill(blank(stage.size), oval(at, radii, dice.angle(), dice.spread(2, 20))),
            dice.spread(0.5, 5),
            dice.chance(0.1),
        )
