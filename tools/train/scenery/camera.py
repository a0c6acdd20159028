"""From light to a phone's JPEG."""

import cv2
import numpy as np

from .brush import blur, scaled, size_of, tinted
from .dice import Array, Dice, Size


def enlarged(jpeg: bytes, size: Size) -> bytes:
    photo = cv2.imdecode(np.frombuffer(jpeg, np.uint8), cv2.IMREAD_COLOR)
    assert photo is not None
    return cv2.imencode(".jpg", cv2.resize(photo, size), [cv2.IMWRITE_JPEG_QUALITY, 97])[1].tobytes()


def photograph_from_afar(dice: Dice, picture: Array, per_mm: float) -> bytes:
    """With fewer pixels on the key than the tracer reads."""
    share = dice.uniform(0.48, 0.85)
    small = cv2.resize(picture, [round(side * share) for side in size_of(picture)], interpolation=cv2.INTER_AREA)
    return enlarged(photograph(dice, small, per_mm * share, 0.9), size_of(picture))


def photograph(dice: Dice, picture: Array, per_mm: float, most_blur: float) -> bytes:
    size = size_of(picture)
    picture = scaled(picture, np.exp(dice.noise(size, max(size) * dice.uniform(0.4, 1.5)) * dice.spread(0.03, 0.3)))
    if dice.chance(0.35):
        # The shadow of the phone, or of whoever holds it.
        edge = dice.noise(size, per_mm * dice.uniform(30, 120)) + 0.1 * dice.noise(size, per_mm * 10)
        shadow = np.clip(edge * dice.spread(2, 40), 0, 1)
        picture = picture * (1 - tinted(shadow, 1 - dice.uniform(0.3, 0.8) ** dice.tint(0.2)))
    picture = blur(picture * dice.tint(0.08) * dice.spread(0.7, 1.4), most_blur * dice.random() ** 4)
    if dice.chance(0.05):
        streak = np.zeros((7, 7), np.float32)
        x, y = (round(dice.uniform(-1.3, 1.3) * most_blur) for _ in "xy")
        cv2.line(streak, (3 - x, 3 - y), (3 + x, 3 + y), (1,))
        picture = cv2.filter2D(picture, -1, streak / streak.sum())
    if dice.chance(0.3):
        # A sensor's noise, which shows most in the shadows.
        picture += (dice.grain(size) * dice.spread(0.002, 0.03) * float(picture.mean()))[..., None] * 2
    picture = cv2.pow(np.clip(picture, 1e-5, 1), dice.uniform(0.4, 0.55))
    if dice.chance(0.4):
        picture = picture + (picture - blur(picture, dice.uniform(0.7, 2))) * dice.uniform(0.2, 1)
    picture = picture + blur(dice.grain(size), dice.uniform(0, 0.8))[..., None] * dice.spread(0.002, 0.025)
    pixels = (np.clip(picture, 0, 1) * 255 + 0.5).astype(np.uint8)
    return cv2.imencode(".jpg", pixels[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, dice.randint(82, 98)])[1].tobytes()
