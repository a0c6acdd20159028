import { CameraView } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { logError } from "@/core/error-log";
import { Failure } from "@/core/failure";
import { pickFromGallery } from "@/device/shot";
import { openCameraSettings } from "@/device/system-settings";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import type { Camera } from "@/hooks/useSighting";
import { BottomBar } from "@/components/ui/BottomBar";
import { KeyGuide } from "./KeyGuide";
import { ReadingMeter } from "./ReadingMeter";
import { Notice } from "@/components/ui/Notice";
import { Scroller } from "@/components/ui/Scroller";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

// Android's processing would decode the whole sensor's image only to turn it, which shrinking does anyway.
const SHOT = { quality: 0.95, shutterSound: false, skipProcessing: true };

/** The camera and the gallery, for a bare Screen. `children` go under the hint. */
export function LiveCamera({ shooting, children }: { shooting: Camera; children?: ReactNode }) {
	const { shoot, run, progress, error, torch, setTorch } = shooting;
	const access = useCameraAccess();
	const inFront = useIsFocused();
	const camera = useRef<CameraView>(null);
	const [state, setState] = useState<"starting" | "ready" | "broken">("starting");

	// A camera that comes back must start again: on Android, a shot asked of it too early is never answered.
	const holdCamera = useCallback((view: CameraView | null) => {
		camera.current = view;
		if (!view) setState((was) => (was === "ready" ? "starting" : was));
	}, []);

	async function takePicture() {
		try {
			return (await camera.current?.takePictureAsync(SHOT)) ?? null;
		} catch (cause) {
			throw new Failure("no-picture", "The camera took no photo. Try again.", { cause });
		}
	}

	const measuring = progress !== null && <ReadingMeter progress={progress} />;

	if (access === "denied" || state === "broken") {
		return (
			<Scroller contentContainerStyle={styles.refused}>
				<Words>
					{access === "denied"
						? "The app is not allowed to use the camera. Allow it in settings, or use a photo from the gallery."
						: "The camera could not be started."}
				</Words>
				<TextAction onPress={() => run(openCameraSettings)}>Open settings</TextAction>
				<TextAction onPress={() => shoot(pickFromGallery)}>Use gallery</TextAction>
				<Notice message={error} />
				{measuring || children}
			</Scroller>
		);
	}

	return (
		<>
			<View style={styles.camera}>
				{access === "granted" && inFront && (
					<CameraView
						ref={holdCamera}
						facing="back"
						enableTorch={torch}
						animateShutter={false}
						onCameraReady={() => setState("ready")}
						onMountError={(error) => {
							logError("start the camera", error);
							setState("broken");
						}}
						style={StyleSheet.absoluteFill}
					/>
				)}
				<KeyGuide />
			</View>
			<View style={styles.hint}>
				{measuring || (
					<>
						{error ? (
							<Notice message={error} />
						) : (
							<Words size="small">Lay the key flat on a plain background, blade pointing right.</Words>
						)}
						{children}
					</>
				)}
			</View>
			<BottomBar
				actions={[
					{ icon: "photo-library", label: "Use gallery", size: 36, onPress: () => shoot(pickFromGallery) },
					{
						icon: "radio-button-checked",
						label: "Take photo",
						size: 64,
						disabled: state !== "ready",
						onPress: () => shoot(takePicture),
					},
					{
						icon: torch ? "flash-on" : "flash-off",
						label: "Torch",
						size: 36,
						role: "switch",
						"aria-checked": torch,
						onPress: () => setTorch(!torch),
					},
				]}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	camera: { flex: 1, overflow: "hidden" },
	hint: { minHeight: 72, paddingHorizontal: SPACE.margin, paddingTop: SPACE.item },
	refused: { gap: SPACE.section, paddingHorizontal: SPACE.margin, paddingVertical: SPACE.item },
});
