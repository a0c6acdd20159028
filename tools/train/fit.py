"""Fits a network to drawn scenes, from its checkpoint if it has one: python fit.py finder|tracer FOLDER MINUTES"""

import argparse
import pickle
import time
from collections import defaultdict
from importlib import import_module
from pathlib import Path
from types import ModuleType

import cv2
import numpy as np
import torch
from torch import Tensor

from muon import Muon
from scenery.dice import Dice
from scenery.scenes import Scene
from unet import UNet

BATCH = 16
REPORT_SECONDS = 120


def batch_of(task: ModuleType, scenes: list[Scene], dice: Dice) -> tuple[Tensor, list[Tensor]]:
    parts = zip(*(task.example_of(scene, dice) for scene in scenes), strict=True)
    pictures, *truths = (torch.from_numpy(np.stack(part)) for part in parts)
    return pictures.permute(0, 3, 1, 2), truths


def held_out_batch(network: str, folder: Path) -> tuple[Tensor, list[Tensor]]:
    """Batch 0 is never learned from."""
    return batch_of(import_module(network), pickle.loads((folder / f"{network}-0.scenes").read_bytes()), Dice(0))


def load_network(network: str, folder: Path) -> UNet:
    model = UNet(import_module(network).STEPS)
    if (folder / f"{network}.pt").exists():
        model.load_state_dict(torch.load(folder / f"{network}.pt"))
    return model


def rounded(figures: dict[str, float]) -> str:
    return ", ".join(f"{name} {value:.3f}" for name, value in figures.items())


def fit(network: str, folder: Path, minutes: float, rate: float) -> None:
    task, dice = import_module(network), Dice(time.time_ns())
    model = load_network(network, folder)
    model.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    inner = [
        layer.get_parameter("weight")
        for step, layer in zip(model.steps, model.convolutions, strict=True)
        if not step.output
    ]
    muon = Muon(list(inner))
    adam = torch.optim.Adam(
        [weight for weight in model.parameters() if not any(weight is other for other in inner)], fused=True
    )
    held_pictures, held_truths = held_out_batch(network, folder)
    batches: dict[Path, list[Scene]] = {}
    start, seen = time.time(), 0

    while (done := (time.time() - start) / 60 / minutes) < 1:
        # Scenes may go on being drawn meanwhile.
        files = [file for file in folder.glob(f"{network}-*.scenes") if file.stem != f"{network}-0"]
        batches = {file: batches.get(file) or pickle.loads(file.read_bytes()) for file in files}
        scenes = [scene for batch in batches.values() for scene in batch]
        history, until = defaultdict(list), time.time() + REPORT_SECONDS
        model.train()
        while time.time() < until and (done := (time.time() - start) / 60 / minutes) < 1:
            pace = min(1, (seen + BATCH) / 1000, (1 - done) / 0.7 + 0.005)
            pictures, truths = batch_of(task, dice.sample(scenes, BATCH), dice)
            losses = task.losses_of(model(pictures), truths)
            model.zero_grad()
            sum(losses.values()).backward()
            torch.nn.utils.clip_grad_norm_(model.parameters(), 5)
            adam.param_groups[0]["lr"] = rate * pace / 3
            adam.step()
            muon.step(rate * pace)
            model.thin()
            seen += BATCH
            for name, loss in losses.items():
                history[name].append(loss.item())
        torch.save(model.state_dict(), folder / f"{network}.pt")
        with torch.no_grad():
            outputs = [torch.cat(parts) for parts in zip(*map(model.eval(), held_pictures.split(20)), strict=True)]
        figures = {name: float(value) for name, value in task.figures_of(outputs, held_truths).items()}
        means = {name: float(np.mean(values)) for name, values in history.items()}
        print(
            f"{done:.0%}, {seen} examples of {len(scenes)} scenes: {rounded(means)}\n  held out: {rounded(figures)}",
            flush=True,
        )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=("finder", "tracer"))
    parser.add_argument("folder", type=Path)
    parser.add_argument("minutes", type=float)
    parser.add_argument("--rate", type=float, default=0.012)
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)
    fit(**vars(parser.parse_args()))
