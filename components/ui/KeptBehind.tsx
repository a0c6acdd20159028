import type { ReactNode } from "react";

/** Keeps a list's place while another screen is in front. A phone does that by itself. */
export const KeptBehind = ({ children }: { children: ReactNode }) => children;
