import type { ReactNode } from "react";

export default function FieldGuideScreen(): ReactNode {
	return null;
}
