import type { Plan } from "../../src/domain/records/change";
import { demo } from "./demo";
import { expedition } from "./expedition";
import { history } from "./history";
import { longest } from "./longest";

/** Sample data by name, dated from today. */
export const SEEDS: Record<string, { plan: Plan; large?: boolean }> = {
	demo: { plan: demo(12) },
	camp: { plan: demo(-1) },
	longest: { plan: longest },
	fortnight: { plan: expedition(14) },
	expedition: { plan: expedition(60) },
	single: { plan: history(1), large: true },
	year: { plan: history(20), large: true },
	decade: { plan: history(200), large: true },
	century: { plan: history(2000), large: true },
};
