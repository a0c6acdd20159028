import type { ReactNode } from "react";
import type { Shooting } from "@/hooks/useShooting";
import { KeyChoice } from "./KeyChoice";
import { LiveCamera } from "./LiveCamera";

/** From the camera to one key, for a bare Screen. `children` go under the camera's hint. */
export function Viewfinder({ shooting, children }: { shooting: Shooting; children?: ReactNode }) {
	if (shooting.sighting) return <KeyChoice shooting={shooting} sighting={shooting.sighting} />;
	return <LiveCamera shooting={shooting}>{children}</LiveCamera>;
}
