import { usePreferences } from "@/stores/preferences";

const DARK = { ground: "#000000", ink: "#FFFFFF", muted: "#999999" };
const LIGHT = { ground: "#FFFFFF", ink: "#000000", muted: "#666666" };

export const useColors = () => (usePreferences((preferences) => preferences.lightScheme) ? LIGHT : DARK);

/** Lines drawn over a photo keep these colours in both schemes. */
export const OVER_PHOTO = { line: DARK.ink, halo: DARK.ground };

export const FONT = "PublicSans-Regular";

export const TEXT_SIZES = { decision: 40, action: 30, row: 28, input: 24, title: 20, message: 18, small: 15 };

export type TextSize = keyof typeof TEXT_SIZES;

/** Text grows with the system's setting until a long word would no longer fit a line. */
export const maxTextScale = (size: TextSize) => 48 / TEXT_SIZES[size];

export const SPACE = { margin: 37, section: 24, item: 12, tight: 4 };

export const TOUCH_TARGET = 44;
