import type { ReactNode } from "react";

export default function StarMapScreen(): ReactNode {
	return null;
}
