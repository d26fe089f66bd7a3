import { DEGREE } from "./angles";
import { KILOMETRES_PER_AU } from "./sun";
import { DAYS_PER_CENTURY } from "./time";
import { subtract, turnAboutX, turnAboutZ, type Vector } from "./vectors";

export const PLANETS = ["mercury", "venus", "mars", "jupiter", "saturn"] as const;
export type Planet = (typeof PLANETS)[number];

const LIGHT_KILOMETRES_PER_DAY = 299_792.458 * 86_400;

type Element = readonly [atJ2000: number, perCentury: number];
type Orbit = Record<"axis" | "eccentricity" | "inclination" | "longitude" | "perihelion" | "node", Element>;

/** JPL's Keplerian elements (Standish and Williams), in astronomical units and degrees on the ecliptic of J2000. */
// prettier-ignore
const ORBITS: Record<Planet | "earth", Orbit> = {
	mercury: {
		axis: [0.38709927, 0.00000037], eccentricity: [0.20563593, 0.00001906],
		inclination: [7.00497902, -0.00594749], longitude: [252.2503235, 149472.67411175],
		perihelion: [77.45779628, 0.16047689], node: [48.33076593, -0.12534081],
	},
	venus: {
		axis: [0.72333566, 0.0000039], eccentricity: [0.00677672, -0.00004107],
		inclination: [3.39467605, -0.0007889], longitude: [181.9790995, 58517.81538729],
		perihelion: [131.60246718, 0.00268329], node: [76.67984255, -0.27769418],
	},
	earth: {
		axis: [1.00000261, 0.00000562], eccentricity: [0.01671123, -0.00004392],
		inclination: [-0.00001531, -0.01294668], longitude: [100.46457166, 35999.37244981],
		perihelion: [102.93768193, 0.32327364], node: [0, 0],
	},
	mars: {
		axis: [1.52371034, 0.00001847], eccentricity: [0.0933941, 0.00007882],
		inclination: [1.84969142, -0.00813131], longitude: [-4.55343205, 19140.30268499],
		perihelion: [-23.94362959, 0.44441088], node: [49.55953891, -0.29257343],
	},
	jupiter: {
		axis: [5.202887, -0.00011607], eccentricity: [0.04838624, -0.00013253],
		inclination: [1.30439695, -0.00183714], longitude: [34.39644051, 3034.74612775],
		perihelion: [14.72847983, 0.21252668], node: [100.47390909, 0.20469106],
	},
	saturn: {
		axis: [9.53667594, -0.0012506], eccentricity: [0.05386179, -0.00050991],
		inclination: [2.48599187, 0.00193609], longitude: [49.95424423, 1222.49362201],
		perihelion: [92.59887831, -0.41897216], node: [113.66242448, -0.28867794],
	},
};

/** Kepler's equation by Newton's method (Meeus 30.7). Three steps settle even Mercury's orbit. */
function eccentricAnomaly(meanAnomaly: number, eccentricity: number): number {
	let anomaly = meanAnomaly;
	for (let step = 0; step < 3; step++) {
		anomaly += (meanAnomaly + eccentricity * Math.sin(anomaly) - anomaly) / (1 - eccentricity * Math.cos(anomaly));
	}
	return anomaly;
}

/** Degrees by which Jupiter moves Saturn along its orbit: a least-squares fit to Astronomy Engine, 1900 to 2100. */
function pullOnSaturn(t: number): number {
	return 0.021 + 0.148 * t + 0.035 * t * t + 0.12 * Math.sin((101.1 + 589.76 * t) * DEGREE);
}

/** From the Sun, in kilometres (Meeus ch. 33). */
function heliocentric(body: keyof typeof ORBITS, days: number): Vector {
	const orbit = ORBITS[body];
	const centuries = days / DAYS_PER_CENTURY;
	const now = ([atJ2000, perCentury]: Element) => atJ2000 + perCentury * centuries;
	const longitude = (now(orbit.longitude) + (body === "saturn" ? pullOnSaturn(centuries) : 0)) * DEGREE;
	const axis = now(orbit.axis) * KILOMETRES_PER_AU;
	const eccentricity = now(orbit.eccentricity);
	const perihelion = now(orbit.perihelion) * DEGREE;
	const node = now(orbit.node) * DEGREE;
	const anomaly = eccentricAnomaly(longitude - perihelion, eccentricity);
	const inOrbit: Vector = [
		axis * (Math.cos(anomaly) - eccentricity),
		axis * Math.sqrt(1 - eccentricity ** 2) * Math.sin(anomaly),
		0,
	];
	return turnAboutZ(turnAboutX(turnAboutZ(inOrbit, perihelion - node), now(orbit.inclination) * DEGREE), node);
}

/**
 * From the Earth, in kilometres on the ecliptic of J2000. Taking both bodies at the moment when the light left allows
 * for light time and aberration together (Meeus ch. 33).
 */
export function planetVector(planet: Planet, days: number): Vector {
	const at = (when: number) => subtract(heliocentric(planet, when), heliocentric("earth", when));
	return at(days - Math.hypot(...at(days)) / LIGHT_KILOMETRES_PER_DAY);
}
