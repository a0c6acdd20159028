"""The Muon optimiser: momentum whose steps are made orthogonal. PyTorch's own takes no convolutions."""

import torch
from torch import Tensor

MOMENTUM = 0.92
DECAY = 0.02


def orthogonal(step: Tensor) -> Tensor:
    matrix = step.flatten(1)
    matrix = matrix / (matrix.norm() + 1e-8)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
    return matrix.view(step.shape)


class Muon:
    def __init__(self, weights: list[Tensor]) -> None:
        self.weights = [(weight, torch.zeros_like(weight)) for weight in weights]

    @torch.no_grad()
    def step(self, rate: float) -> None:
        for weight, velocity in self.weights:
            assert weight.grad is not None
            velocity.mul_(MOMENTUM).add_(weight.grad)
            weight.mul_(1 - rate * DECAY).sub_(orthogonal(weight.grad + MOMENTUM * velocity), alpha=rate)
