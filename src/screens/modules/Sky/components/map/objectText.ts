import type { TFunction } from "i18next";
import type { SkyPosition } from "../../../../../domain/sky";
import { nearestPoint } from "../../../../../domain/starMap/compassPoints";
import type { NextCrossing } from "../../../../../domain/starMap/nextCrossing";
import type { Sky } from "../../../../../domain/starMap/skyNow";
import type { SkyObject } from "../../../../../domain/starMap/skyObject";
import type { Format } from "../../../../../i18n/format";
import { litText } from "../../../../../i18n/skyText";

/** "Southeast, 34° up" */
export function positionText(t: TFunction, { azimuth, altitude }: SkyPosition): string {
	const degrees = Math.round(altitude);
	const direction = t(`starMap.directions.${nearestPoint(azimuth)}`);
	return t(degrees < 0 ? "starMap.below" : "starMap.above", { direction, degrees: Math.abs(degrees) });
}

/** "Star · Lyra · Magnitude 0.0" */
export function kindText(t: TFunction, format: Format, sky: Sky, object: SkyObject): string {
	const facts: (string | undefined)[] = [t(`starMap.kinds.${object.kind}`)];
	if (object.kind === "moon") {
		facts.push(litText(t, format, { fraction: sky.moonFraction }));
	} else if (object.kind === "star") {
		// Arcturus, at −0.04, must not read "-0.0".
		const tenths = Math.round(object.magnitude * 10) || 0;
		const value = format.number(tenths / 10, { minimumFractionDigits: 1 });
		facts.push(object.constellation, t("starMap.magnitude", { value }));
	}
	return facts.filter(Boolean).join(" · ");
}

export function crossingText(t: TFunction, format: Format, { up, time }: NextCrossing): string {
	if (time === undefined) return t(up ? "starMap.staysUp" : "starMap.staysDown");
	return t(up ? "starMap.sets" : "starMap.rises", { time: format.time(time) });
}
