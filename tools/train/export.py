"""Writes a fitted network, in whole numbers, where the app reads it: python export.py finder|tracer FOLDER"""

import base64
import json
import sys
from dataclasses import asdict
from importlib import import_module
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from fit import held_out_batch, load_network

RECOGNITION = Path(__file__).parents[2] / "core/recognition"
FILES = {"finder": RECOGNITION / "locate/finder.json", "tracer": RECOGNITION / "trace/tracer.json"}
# As in core/recognition/network: the whole number that stands for 1, and the largest sum that fits its lane.
ONE = 32
LANES = 3
LARGEST_SUM = 2**17
# Room over the largest sum that the held-out scenes gave.
HEADROOM = 1.6


def folded(convolution: nn.Module, norm: nn.Module) -> tuple[Tensor, Tensor]:
    weight = convolution.get_parameter("weight")
    if not isinstance(norm, nn.BatchNorm2d):
        return weight, convolution.get_parameter("bias")
    gain = norm.weight / (norm.get_buffer("running_var") + norm.eps).sqrt()
    return weight * gain[:, None, None, None], norm.bias - norm.get_buffer("running_mean") * gain


@torch.no_grad()
def export(network: str, folder: Path) -> None:
    model = load_network(network, folder).eval()
    inputs: dict[nn.Module, Tensor] = {}
    for convolution in model.convolutions:
        convolution.register_forward_pre_hook(lambda layer, given: inputs.update({layer: given[0]}))
    model(held_out_batch(network, folder)[0][:200])

    steps = []
    for step, convolution, norm in zip(model.steps, model.convolutions, model.norms, strict=True):
        weight, bias = folded(convolution, norm)
        sums = functional.conv2d(inputs[convolution], weight, None, step.stride, (step.kernel - 1) // 2)
        gain = torch.minimum(
            127 / weight.abs().amax((1, 2, 3)), LARGEST_SUM / HEADROOM / ONE / sums.abs().amax((0, 2, 3))
        )
        weight = (weight * gain[:, None, None, None]).round().permute(0, 2, 3, 1)
        # The app works on three channels at once, so the last is repeated to fill its three.
        channels = torch.arange(-(-step.channels // LANES) * LANES).clamp(max=step.channels - 1)
        whole, gain, bias = weight[channels].numpy().astype(np.int8), gain[channels], bias[channels]
        steps.append(
            {
                **asdict(step),
                "channels": len(channels),
                "scales": [float(f"{scale:.4g}") for scale in (1 / gain).tolist()],
                "biases": [round(value, 2) for value in (bias * ONE).tolist()],
                "weights": base64.b64encode(whole.tobytes()).decode(),
            }
        )
    FILES[network].write_text(
        json.dumps({**import_module(network).CONSTANTS, "steps": steps}, separators=(",", ":")) + "\n"
    )


if __name__ == "__main__":
    export(sys.argv[1], Path(sys.argv[2]))
