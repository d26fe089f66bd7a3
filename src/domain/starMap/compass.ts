export type CompassState = "good" | "low" | "none";

type CompassSigns = {
	/** The magnetic field in microteslas. iOS gives 0 until it has calibrated. */
	strength: number;
	/** The system's own grade, from 0 to 3. It comes only with access to location. */
	grade?: number;
};

/** The Earth's field is 22 to 67 µT. Much more or less is a magnet, steel or a compass out of calibration. */
const NATURAL = { weakest: 20, strongest: 70 };
const LOWEST_GOOD_GRADE = 2;
const SETTLE_MS = 1500;

function stateOf({ strength, grade }: CompassSigns): CompassState {
	if (grade !== undefined && grade < LOWEST_GOOD_GRADE) return "low";
	if (grade !== undefined && strength === 0) return "good";
	return strength < NATURAL.weakest || strength > NATURAL.strongest ? "low" : "good";
}

/** Makes a judge of readings that changes its mind only for signs that last, so that the hint does not blink. */
export function compassJudge(): (signs: CompassSigns, time: number) => CompassState {
	let verdict: CompassState = "good";
	let agreedAt: number | undefined;
	return (signs, time) => {
		const state = stateOf(signs);
		agreedAt ??= time;
		if (time - agreedAt >= SETTLE_MS) verdict = state;
		if (state === verdict) agreedAt = time;
		return verdict;
	};
}
