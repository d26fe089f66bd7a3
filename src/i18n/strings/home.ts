import { defineStrings } from "../defineStrings";

export const home = defineStrings({
	en: {
		nextTrip: "Next trip",
		atCamp: "At camp",
		endedOn: "Ended {{date}}",
		whereNext: "Where to next?",
		soFar: "So far: {{trips}}, {{nights}} outdoors.",
		lastTrip: "Last trip",
		locked: "{{name}}, locked",
	},
	fr: {
		nextTrip: "Prochain séjour",
		atCamp: "Au camp",
		endedOn: "A pris fin le {{date}}",
		whereNext: "On repart où ?",
		soFar: "À ce jour : {{trips}}, {{nights}} au grand air.",
		lastTrip: "Dernier séjour",
		locked: "{{name}}, verrouillé",
	},
	es: {
		nextTrip: "Próximo viaje",
		atCamp: "De acampada",
		endedOn: "Terminó el {{date}}",
		whereNext: "¿Adónde vamos ahora?",
		soFar: "Hasta hoy: {{trips}}, {{nights}} al aire libre.",
		lastTrip: "Último viaje",
		locked: "{{name}}, bloqueado",
	},
});
