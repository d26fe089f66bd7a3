import { useId } from "react";

/** An id for one drawing's gradients and clips, with no character that `url(#…)` would trip on. */
export function useSvgId(): string {
	return useId().replace(/\W/g, "");
}
