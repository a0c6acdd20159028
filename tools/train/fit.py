"""Fits a network to drawn scenes, from its checkpoint if it has one: python fit.py finder|tracer FOLDER MINUTES"""

import argparse
import pickle
import time
from collections import defaultdict
from importlib import import_module
from multiprocessing import get_context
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
REPORT_SECONDS = 240


def batch_of(task: ModuleType, scenes: list[Scene], dice: Dice) -> tuple[Tensor, list[Tensor]]:
    parts = zip(*(task.example_of(scene, dice) for scene in scenes), strict=True)
    pictures, *truths = (torch.from_numpy(np.stack(part)) for part in parts)
    return pictures.permute(0, 3, 1, 2), truths


def scenes_in(file: Path) -> list[Scene]:
    return list(pickle.loads(file.read_bytes()))


def held_out_batch(network: str, folder: Path) -> tuple[Tensor, list[Tensor]]:
    """Batch 0 is never learned from."""
    return batch_of(import_module(network), scenes_in(folder / f"{network}-0.scenes"), Dice(0))


def load_network(network: str, folder: Path) -> UNet:
    model = UNet(import_module(network).STEPS)
    if (folder / f"{network}.pt").exists():
        model.load_state_dict(torch.load(folder / f"{network}.pt"))
    return model


@torch.no_grad()
def held_out_figures(network: str, folder: Path) -> dict[str, float]:
    model, (pictures, truths) = load_network(network, folder).eval(), held_out_batch(network, folder)
    outputs = [torch.cat(parts) for parts in zip(*map(model, pictures.split(20)), strict=True)]
    return {name: float(value) for name, value in import_module(network).figures_of(outputs, truths).items()}


def rounded(figures: dict[str, float]) -> str:
    return ", ".join(f"{name} {value:.3f}" for name, value in figures.items())


def learn(network: str, folder: Path, model: UNet, end: float, minutes: float, rate: float, reports: bool) -> None:
    task, dice = import_module(network), Dice(time.time_ns())
    inner = [
        layer.get_parameter("weight")
        for step, layer in zip(model.steps, model.convolutions, strict=True)
        if not step.output
    ]
    muon = Muon(list(inner))
    adam = torch.optim.Adam(
        [weight for weight in model.parameters() if not any(weight is other for other in inner)], fused=True
    )
    batches: dict[Path, list[Scene]] = {}
    seen = 0

    while time.time() < end:
        # Scenes may go on being drawn meanwhile.
        files = folder.glob(f"{network}-[1-9]*.scenes")
        batches = {file: batches.get(file) or scenes_in(file) for file in files}
        scenes = [scene for batch in batches.values() for scene in batch]
        history, until = defaultdict(list), min(end, time.time() + REPORT_SECONDS)
        while time.time() < until:
            pace = min(1, (seen + BATCH) / 1000, (end - time.time()) / 60 / minutes / 0.7 + 0.005)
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
        means = {name: float(np.mean(values)) for name, values in history.items()}
        print(f"{seen} examples of {len(scenes)} scenes: {rounded(means)}", flush=True)
        if reports:
            torch.save(model.state_dict(), folder / f"{network}.pt")
            print(f"  held out: {rounded(held_out_figures(network, folder))}", flush=True)


def fit(network: str, folder: Path, minutes: float, rate: float, workers: int) -> None:
    """Each worker moves the one set of weights as it goes. That uses more cores far better than PyTorch's threads."""
    model = load_network(network, folder)
    model.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    job = (network, folder, model.share_memory(), time.time() + 60 * minutes, minutes, rate)
    for _ in range(workers - 1):
        get_context("fork").Process(target=learn, args=(*job, False), daemon=True).start()
    learn(*job, True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=("finder", "tracer"))
    parser.add_argument("folder", type=Path)
    parser.add_argument("minutes", type=float)
    parser.add_argument("--rate", type=float, default=0.012)
    parser.add_argument("--workers", type=int, default=1)
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    fit(**vars(parser.parse_args()))
