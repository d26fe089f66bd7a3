import type { ReactNode } from "react";

export default function SkyTimesScreen(): ReactNode {
	return null;
}
