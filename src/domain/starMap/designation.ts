const GREEK = (
	"Alpha Beta Gamma Delta Epsilon Zeta Eta Theta Iota Kappa Lambda Mu " +
	"Nu Xi Omicron Pi Rho Sigma Tau Upsilon Phi Chi Psi Omega"
).split(" ");
const LETTERS = new Map(GREEK.map((letter) => [letter.slice(0, 3), letter]));
const RAISED = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Spells out the catalogue's short form of a Bayer letter: "Alp1" is "Alpha¹". A Flamsteed number stays as it is. */
export function spellOut(short: string): string {
	const numbered = LETTERS.get(short.slice(0, -1));
	return numbered ? numbered + RAISED[Number(short.slice(-1))] : (LETTERS.get(short) ?? short);
}
