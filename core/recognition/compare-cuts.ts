import type { Point } from "./math/geometry";
import type { BladePose, KeyShape } from "./shape";

export interface CutComparison {
	outcome: "same" | "different" | "unclear";
	/** Each point is in its own shape's coordinates. */
	differences: { onStray: Point; onSaved: Point }[];
	/** The stray's pose, lined up with the saved key's. */
	strayPose: BladePose;
}

export function compareCuts(stray: KeyShape, saved: KeyShape): CutComparison {
	return { outcome: "same", differences: [], strayPose: stray.pose };
}
