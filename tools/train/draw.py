"""Draws scenes to learn from: python draw.py finder|tracer FOLDER FIRST_BATCH LAST_BATCH"""

import pickle
import sys
from pathlib import Path

import cv2

from scenery.scenes import draw_close, draw_wide

SCENES_PER_BATCH = 500


def main(network: str, folder: Path, first: int, last: int) -> None:
    cv2.setNumThreads(1)
    draw = {"finder": draw_wide, "tracer": draw_close}[network]
    folder.mkdir(parents=True, exist_ok=True)
    for batch in range(first, last + 1):
        scenes = [draw(batch * SCENES_PER_BATCH + n) for n in range(SCENES_PER_BATCH)]
        # Renamed once whole, as a fit may be reading the folder.
        part = folder / f"{network}-{batch}.part"
        part.write_bytes(pickle.dumps(scenes))
        part.rename(part.with_suffix(".scenes"))


if __name__ == "__main__":
    main(sys.argv[1], Path(sys.argv[2]), int(sys.argv[3]), int(sys.argv[4]))
