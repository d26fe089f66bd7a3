import type { ReactNode } from "react";

export default function FirstAidTopicScreen(): ReactNode {
	return null;
}
