"""A wrong label fails nothing by itself: the network only learns less."""

import unittest

import numpy as np
import torch

import finder
import tracer
from fit import batch_of
from scenery.brush import blank, fill, unit
from scenery.camera import photograph
from scenery.dice import Dice
from scenery.key_shapes import draw_shape
from scenery.scenes import CLOSE_BLADE, CLOSE_NECK, CLOSE_SIZE, Scene, draw_close, draw_wide, truth_of
from scenery.stage import Stage, placement
from unet import UNet


def silhouette(seed: int) -> Scene:
    """A black key on white, with nothing over it."""
    dice = Dice(seed)
    shape = draw_shape(dice)
    per_mm = CLOSE_BLADE / (shape.tip - shape.neck)
    stage = Stage(dice, np.ones((*CLOSE_SIZE[::-1], 3), np.float32), per_mm, diffuse=False)
    key = stage.lay_key(shape, placement(dice, (shape.neck, 0), CLOSE_NECK, 0, per_mm))
    truth = truth_of(key, per_mm)
    picture = 1 - 0.98 * unit(fill(blank(CLOSE_SIZE), truth.outline))
    return Scene(photograph(dice, np.dstack([picture] * 3), per_mm, 0), [truth])


class Examples(unittest.TestCase):
    def test_edges_lie_between_key_and_ground(self) -> None:
        steps = []
        for seed in range(20):
            scene = silhouette(seed)
            self.assertEqual(scene.keys[0].shown, 1)
            planes, edges, _ = tracer.example_of(scene, Dice(seed))
            for column in np.nonzero(edges[4] * (1 - edges[2]))[0][70:-20]:
                row = round(float(edges[0, column]))
                steps.append(planes[row - 3, column, 0] - planes[row + 3, column, 0])
        self.assertGreater(len(steps), 1000)
        self.assertGreater(np.mean(np.array(steps) > 0.5), 0.95)

    def test_a_few_steps_lower_each_loss(self) -> None:
        for task, draw in ((finder, draw_wide), (tracer, draw_close)):
            torch.manual_seed(0)
            model = UNet(task.STEPS)
            adam = torch.optim.Adam(model.parameters(), 0.003)
            pictures, truths = batch_of(task, [draw(seed) for seed in range(4)], Dice(0))
            totals = []
            for _ in range(12):
                total = sum(task.losses_of(model(pictures), truths).values())
                adam.zero_grad()
                total.backward()
                adam.step()
                totals.append(total.item())
            self.assertLess(totals[-1], 0.8 * totals[0])
