"""Drawing on masks and pictures, in floats from 0 to 1."""

import cv2
import numpy as np

from .dice import Array, Dice, Size

SHIFT = 4


def fixed(points: Array) -> Array:
    return np.round(np.asarray(points) * 2**SHIFT).astype(np.int32)


def blank(size: Size) -> Array:
    return np.zeros(size[::-1], np.uint8)


def size_of(picture: Array) -> Size:
    return picture.shape[1], picture.shape[0]


def unit(mask: Array) -> Array:
    return mask.astype(np.float32) * np.float32(1 / 255)


def fill(mask: Array, points: Array, value: int = 255) -> Array:
    return cv2.fillPoly(mask, [fixed(points)], (value,), cv2.LINE_AA, SHIFT)


def stroke(mask: Array, points: Array, width: float, value: int = 255) -> Array:
    return cv2.polylines(mask, [fixed(points)], False, (value,), max(1, round(width)), cv2.LINE_AA, SHIFT)


def write(mask: Array, dice: Dice, at: Array, height: float) -> None:
    font = dice.choice((cv2.FONT_HERSHEY_SIMPLEX, cv2.FONT_HERSHEY_TRIPLEX))
    cv2.putText(mask, dice.word(), (int(at[0]), int(at[1])), font, max(height, 3) / 22, (255,), dice.randint(1, 2))


def oval(centre: Array, radii: tuple[float, float], angle: float = 0, power: float = 2, corners: int = 48) -> Array:
    """A superellipse, or with few corners a polygon."""
    turns = np.linspace(0, 2 * np.pi, corners + 1)
    x, y = (np.sign(wave) * np.abs(wave) ** (2 / power) for wave in (np.cos(turns), np.sin(turns)))
    points = (x * radii[0] + 1j * y * radii[1]) * np.exp(1j * angle)
    return np.stack([points.real, points.imag], 1) + centre


def blur(picture: Array, sigma: float) -> Array:
    if sigma < 0.3:
        return picture
    if sigma < 4:
        return cv2.GaussianBlur(picture, (0, 0), sigma)
    small = cv2.resize(
        picture, [max(2, int(side * 2 / sigma)) for side in size_of(picture)], None, 0, 0, cv2.INTER_AREA
    )
    return cv2.resize(cv2.GaussianBlur(small, (0, 0), 2), size_of(picture))


def shifted(picture: Array, by: Array) -> Array:
    return cv2.warpAffine(picture, np.array([[1, 0, by[0]], [0, 1, by[1]]], np.float32), size_of(picture))


def swept(mask: Array, by: Array) -> Array:
    return np.maximum(np.maximum(shifted(mask, by), shifted(mask, by * 0.66)), shifted(mask, by * 0.33))


def tinted(plane: Array, colour: Array) -> Array:
    return cv2.merge([plane * np.float32(channel) for channel in colour])


def scaled(picture: Array, plane: Array) -> Array:
    return picture * cv2.merge([plane.astype(np.float32, copy=False)] * 3)


def over(under: Array, top: Array, alpha: Array) -> Array:
    return under + scaled(top - under, alpha)


def slopes(height: Array) -> tuple[Array, Array]:
    return cv2.Sobel(height, -1, 1, 0, scale=1 / 8), cv2.Sobel(height, -1, 0, 1, scale=1 / 8)


def depth_in(mask: Array) -> Array:
    return cv2.distanceTransform((mask > 0.5).astype(np.uint8), cv2.DIST_L2, 5)


def project(points: Array, homography: Array) -> Array:
    return cv2.perspectiveTransform(np.asarray(points, np.float32)[None], homography)[0]
