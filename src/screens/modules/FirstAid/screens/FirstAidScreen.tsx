import type { ReactNode } from "react";

export default function FirstAidScreen(): ReactNode {
	return null;
}
