import { defineStrings } from "../defineStrings";

export const premium = defineStrings({
	en: {
		headline: "See more of the wild",
		tools: {
			FieldGuide: "Illustrated plants, birds, mammals and insects, and which to keep clear of.",
			SkyTimes: "Sunrise, sunset, golden hour and the moon, wherever you camp.",
			StarMap: "Hold up your phone to name the stars, planets and constellations.",
			Notebook: "A photo journal of your campsites, and the ones to return to.",
		},
		waiting_one: "{{count}} entry is waiting for you",
		waiting_other: "{{count}} entries are waiting for you",
		terms: "One payment, no subscription. It all works offline.",
		buy: "Buy",
		restore: "Restore purchase",
		owned: "Premium is yours. Thank you!",
		results: {
			error: "Purchase needs a connection; try again later",
			pending: "Your purchase is waiting for approval. Premium unlocks as soon as it goes through.",
			"nothing-to-restore": "There is no purchase to restore on this store account.",
		},
	},
	fr: {
		headline: "La nature, de plus près",
		tools: {
			FieldGuide: "Plantes, oiseaux, mammifères et insectes illustrés, et ceux à éviter.",
			SkyTimes: "Lever, coucher, heure dorée et lune, où que vous campiez.",
			StarMap: "Levez le téléphone pour nommer étoiles, planètes et constellations.",
			Notebook: "Le journal photo de vos campements, et de ceux où retourner.",
		},
		waiting_one: "{{count}} page vous attend",
		waiting_other: "{{count}} pages vous attendent",
		terms: "Un seul paiement, sans abonnement. Tout fonctionne hors ligne.",
		buy: "Acheter",
		restore: "Restaurer l’achat",
		owned: "Premium est à vous. Merci !",
		results: {
			error: "L’achat nécessite une connexion ; réessayez plus tard",
			pending: "Votre achat attend une approbation. Premium s’ouvrira dès qu’il sera confirmé.",
			"nothing-to-restore": "Aucun achat à restaurer sur ce compte.",
		},
	},
	es: {
		headline: "Vive más la naturaleza",
		tools: {
			FieldGuide: "Plantas, aves, mamíferos e insectos ilustrados, y cuáles evitar.",
			SkyTimes: "Amanecer, atardecer, hora dorada y luna, acampes donde acampes.",
			StarMap: "Levanta el teléfono y pon nombre a estrellas, planetas y constelaciones.",
			Notebook: "Un diario con fotos de tus campamentos, y de aquellos a los que volver.",
		},
		waiting_one: "Te espera {{count}} entrada",
		waiting_other: "Te esperan {{count}} entradas",
		terms: "Un solo pago, sin suscripción. Todo funciona sin conexión.",
		buy: "Comprar",
		restore: "Restaurar compra",
		owned: "Premium ya es tuyo. ¡Gracias!",
		results: {
			error: "La compra necesita conexión; inténtalo más tarde",
			pending: "Tu compra está pendiente de aprobación. Premium se activará en cuanto se confirme.",
			"nothing-to-restore": "No hay ninguna compra que restaurar en esta cuenta.",
		},
	},
});
