import { G, Path } from "react-native-svg";
import { OVER_PHOTO } from "@/components/ui/theme";

/** A light line on a dark one, which shows over any photo. */
export function HaloLine({ path, width }: { path: string; width: number }) {
	return (
		<G fill="none" strokeLinejoin="round">
			<Path d={path} stroke={OVER_PHOTO.halo} strokeWidth={2.6 * width} />
			<Path d={path} stroke={OVER_PHOTO.line} strokeWidth={width} />
		</G>
	);
}
