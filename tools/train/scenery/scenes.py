"""Whole scenes with their truth: wide ones for the finder, and close-ups of one key for the tracer."""

from dataclasses import dataclass

import cv2
import numpy as np

from .brush import blank, blur, fill, project, stroke, unit
from .camera import photograph, photograph_from_afar
from .dice import Array, Dice, Size, heading
from .grounds import draw_ground, paper, room
from .hands import lay_fist, lay_palm, lay_thumb, skin_colour
from .key_shapes import KeyShape, draw_shape
from .props import lay_long_thing, lay_prop, lay_ring, lay_tiles, lay_vessel
from .stage import PlacedKey, Stage, placement

WIDE_SIZE = (200, 200)
CLOSE_SIZE = (456, 256)
CLOSE_NECK = np.array([218, 128])
CLOSE_BLADE = 160
# The share of pinched keys that are held by the blade.
BY_THE_BLADE = 0.35
# The share of scenes on a table that are lit as by a window.
DIFFUSE = 0.42


@dataclass
class KeyTruth:
    neck: Array
    tip: Array
    head: Array
    head_radius: float
    blade_width: float
    lever: bool
    outline: Array
    # Which of the outline's points something lies over.
    hidden: Array
    # The share of the blade that shows.
    shown: float


@dataclass
class Scene:
    jpeg: bytes
    # In a close-up, the key in the middle, or none if something else lies there.
    keys: list[KeyTruth]


def truth_of(key: PlacedKey, per_mm: float) -> KeyTruth:
    def covered(points: Array) -> Array:
        x, y = points.T[:, None].astype(np.float32).copy()
        return cv2.remap(key.covered, x, y, cv2.INTER_NEAREST, borderValue=(1,))[0] > 0.5

    shape = key.shape
    neck, tip, head = key.at((shape.neck, 0), (shape.tip, 0), (shape.head_centre[0], 0))
    outline = project(shape.outline, key.to_picture)
    shown = 1 - float(covered(np.linspace(neck, tip, 20)).mean())
    return KeyTruth(
        neck,
        tip,
        head,
        shape.head_width * per_mm / 2,
        shape.width * per_mm,
        shape.kind == "lever",
        outline,
        covered(outline),
        shown,
    )


def set_stage(dice: Dice, size: Size, per_mm: float, far: bool, props: int) -> Stage:
    diffuse = not far and dice.chance(DIFFUSE)
    draw = room if far and dice.chance(0.55) else paper if diffuse and dice.chance(0.5) else draw_ground
    ground = draw(dice, size, per_mm)
    stage = Stage(dice, blur(ground, per_mm * dice.spread(0.1, 1.5)) if far else ground, per_mm, diffuse)
    for _ in range(props):
        lay_prop(stage)
    return stage


def arrange(stage: Stage, setting: str, shape: KeyShape, neck: Array, angle: float) -> PlacedKey:
    """Lays a key in a setting, with whatever holds it or hangs beside it."""
    dice, per_mm, skin = stage.dice, stage.per_mm, skin_colour(stage.dice)
    to_picture = placement(dice, (shape.neck, 0), neck, angle, per_mm)
    hole, head, tip = project(np.array([[shape.xs[0] + 5, 0], shape.head_centre, [shape.tip, 0]]), to_picture)

    def lay_fanned(turns: list[float]) -> None:
        for turn in turns:
            other, at = (
                draw_shape(dice),
                hole + heading(angle + np.sign(turn) * 1.8) * per_mm * dice.uniform(0, 14) * abs(turn),
            )
            stage.lay_key(other, placement(dice, (other.xs[0] + 5, 0), at, angle + turn, per_mm))

    fan = [
        side * step * dice.uniform(0.38, 0.95) for side in (-1, 1) for step in range(1, dice.choice((1, 2, 2, 2, 3)))
    ]
    dice.shuffle(fan)
    below = dice.randint(0, len(fan))
    wrist = angle + np.pi + dice.uniform(-2.1, 2.1)
    grip = head + (neck - head) * dice.uniform(0, 0.9) + heading(wrist) * per_mm * dice.uniform(-2, 11)
    if dice.chance(BY_THE_BLADE):
        grip, wrist = neck + (tip - neck) * dice.uniform(0, 1.2), angle + dice.sign() * dice.uniform(0.3, 2)
        grip = grip + heading(wrist) * per_mm * dice.uniform(0, 9)

    if setting == "palm":
        lay_palm(stage, neck, skin, dice.angle())
    elif setting == "pinch":
        lay_fist(stage, grip, wrist, skin)
    elif setting == "bunch":
        lay_fanned(fan[:below])
    elif setting == "clutter":
        away = angle + dice.gauss(0, 1.2)
        beside = neck + (tip - neck) * min(1, dice.uniform(0.3, 1.5)) + heading(away) * per_mm * dice.uniform(5, 13)
        lay_long_thing(stage, beside, away + dice.gauss(0, 0.8), dice.uniform(15, 60))
    elif setting == "row":
        for side in (-1, 1):
            other, reversed_ = draw_shape(dice), dice.chance(0.3)
            at = neck + heading(angle + side * dice.gauss(1.57, 0.25)) * per_mm * dice.uniform(19, 40)
            stage.lay_key(
                other, placement(dice, (other.neck, 0), at, angle + dice.gauss(np.pi * reversed_, 0.18), per_mm)
            )
    # A thick head holds the blade off the table.
    propped = dice.uniform(2.5, 5.5) * dice.chance(0.15)
    lift = {"pinch": dice.uniform(8, 40), "palm": dice.uniform(1.5, 5) * dice.chance(0.5)}.get(setting, propped)
    key = stage.lay_key(shape, to_picture, lift)
    if setting == "bunch":
        lay_fanned(fan[below:])
    if setting == "bunch" or dice.chance(0.16):
        lay_ring(stage, hole, angle + np.pi + dice.gauss(0, 0.7))
    if setting == "pinch":
        lay_thumb(stage, grip, wrist, skin)
    return key


SETTINGS = {"alone": 50, "palm": 13, "pinch": 16, "bunch": 9, "row": 5, "clutter": 7}


def pick_setting(dice: Dice) -> str:
    return dice.choices(list(SETTINGS), list(SETTINGS.values()))[0]


def cast_key_shadow(stage: Stage, neck: Array, angle: float) -> None:
    """What a key that is held up, and the fingers on it, throw on the floor."""
    dice, shape = stage.dice, draw_shape(stage.dice)
    to_picture = placement(dice, (shape.neck, 0), neck, angle, stage.per_mm)
    mask, head = (
        fill(blank(stage.size), project(shape.outline, to_picture)),
        project(shape.head_centre[None], to_picture)[0],
    )
    for _ in range(dice.randint(1, 3)):
        wrist = head + heading(angle + dice.gauss(np.pi, 0.9)) * stage.per_mm * 90
        stroke(mask, np.array([head + heading(dice.angle()) * stage.per_mm * 8, wrist]), stage.per_mm * 17)
    stage.shade(unit(mask), dice.spread(0.4, 2))


def lay_decoy(stage: Stage, at: Array, angle: float, length: float) -> None:
    dice, skin = stage.dice, skin_colour(stage.dice)
    style = dice.random()
    if style < 0.23:
        lay_long_thing(stage, at, angle, length)
    elif style < 0.38:
        lay_vessel(stage, at, angle, length)
    elif style < 0.5:
        lay_palm(stage, at, skin, dice.choice((0, np.pi)) + angle + dice.gauss(0, 0.2))
    elif style < 0.62:
        cast_key_shadow(stage, at, angle)
    elif style < 0.74:
        way = heading(angle + dice.gauss(0, 0.05)) * stage.per_mm
        seam = np.array([at - way * dice.spread(5, 200), at + way * length * dice.spread(1, 6)])
        stage.shade(unit(stroke(blank(stage.size), seam, stage.per_mm * dice.spread(0.7, 8))), dice.spread(0.05, 0.6))
    elif style < 0.86 and dice.chance(0.65):
        lay_tiles(stage, at, angle)
    elif style < 0.86:
        lay_fist(stage, at, angle + np.pi, skin)
        lay_thumb(stage, at + heading(angle) * stage.per_mm * length * 0.8, angle + np.pi, skin)


def draw_wide(seed: int) -> Scene:
    dice = Dice(seed)
    per_mm = dice.spread(0.62, 2.2) if dice.chance(0.7) else dice.uniform(1.8, 4)
    setting = pick_setting(dice) if dice.chance(0.8) else "none"
    far = setting == "pinch" or (setting == "none" and dice.chance(0.7)) or dice.chance(0.1)
    stage = set_stage(dice, WIDE_SIZE, per_mm, far, dice.choice((0, 0, 1, 2, 4)))
    middle = np.array(WIDE_SIZE) / 2
    if setting in ("pinch", "palm") and dice.chance(0.3):
        cast_key_shadow(stage, dice.place(WIDE_SIZE), dice.angle())
    if setting == "none":
        lay_decoy(stage, middle, dice.angle(), 30)
        return Scene(photograph(dice, stage.picture, per_mm, 0.9), [])
    places = [middle + (dice.place(WIDE_SIZE) - middle) * min(0.7, 0.9 / per_mm)]
    for _ in range(dice.choice((0, 2, 4, 8))):
        at = middle + (dice.place(WIDE_SIZE) - middle) * 0.8
        if all(np.hypot(*(at - other)) > 50 * per_mm for other in places):
            places.append(at)
    for at in places[:0:-1]:
        arrange(stage, "alone", draw_shape(dice), at, dice.angle())
    arrange(stage, setting, draw_shape(dice), places[0], dice.angle())
    return Scene(photograph(dice, stage.picture, per_mm, 0.9), [truth_of(key, per_mm) for key in stage.keys])


def draw_close(seed: int) -> Scene:
    dice = Dice(seed)
    shape = draw_shape(dice)
    # The second look at a lever key is closer.
    blade = CLOSE_BLADE * dice.uniform(0.98, 1.08) * (1.27 if shape.kind == "lever" else 1)
    per_mm = blade / (shape.tip - shape.neck)
    setting = pick_setting(dice) if dice.chance(0.8) else "none"
    far = setting == "pinch" or (setting == "none" and dice.chance(0.7))
    props = dice.choice((0, 1, 3, 6) if setting == "none" else (0, 0, 0, 0, 1, 2))
    stage = set_stage(dice, CLOSE_SIZE, per_mm, far, props)
    if setting == "none":
        lay_decoy(stage, CLOSE_NECK, 0, CLOSE_BLADE / per_mm)
    keys = [] if setting == "none" else [truth_of(arrange(stage, setting, shape, CLOSE_NECK, 0), per_mm)]
    if dice.chance(0.25):
        return Scene(photograph_from_afar(dice, stage.picture, per_mm), keys)
    return Scene(photograph(dice, stage.picture, per_mm, 1.3), keys)
