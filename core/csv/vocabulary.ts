import { fold } from "@/core/text";

/** The words that headings are made of, in English, German, French and Spanish, by what they are about. */
const WORDS = {
	key: "key schlüssel clé clef llave fob",
	keys: "keys clés clefs llaves fobs",
	number: "# no nos nr num number nummer numéro n nro",
	code: `code kode código cód id ident identifier identification identifiant identificador identificación ref reference
		referenz referencia clave kennung kennzeichen kennzeichnung kürzel symbol`,
	stamp: `stamp stamped stamping mark marking marked engraving engraved serial sn prägung stempel gravur serie marquage
		gravure repère matricule variure grabado marca`,
	tag: "tag etiqueta étiquette anhänger keyring ring trousseau llavero schlagwort schlagwörter stichwort keyword",
	name: "name label title titel bezeichnung benennung beschriftung libellé nom intitulé désignation dénomination denominación",
	// A name in Spanish, a count in French.
	nombre: "nombre",
	description: "description desc descr beschreibung descriptif descripción concepto",
	item: "item article artikel artículo asset gegenstand objet élément elemento",
	purpose: `open unlock fit operate serve access purpose use used usage what öffnet passt schließt zugang zweck verwendung
		wofür funktion ouvre accès ouverture utilisation destination abre acceso uso destino`,
	door: "door entrance tür eingang porte puerta",
	lock: "lock padlock cylinder core schloss zylinder schließung serrure cylindre cadenas cerradura cilindro candado",
	room: `room classroom area space zone locker vehicle raum räume zimmer bereich spind fahrzeug salle pièce chambre local
		locaux casier véhicule habitación hab sala aula despacho estancia dependencia espacio zona taquilla vehículo`,
	unit: `unit flat apartment apt suite wohnung whg we einheit wohneinheit lot logement appartement appt piso vivienda
		apartamento apto unidad`,
	site: `property address street building bldg site block house premises facility objekt gebäude haus liegenschaft
		immobilie adresse anschrift straße immeuble bâtiment bât résidence bien edificio dirección inmueble finca propiedad
		bloque portal`,
	place: "location loc place where ort standort lage lieu emplacement localisation ubicación lugar localización",
	count: `qty qnty quantity quant count copy copies amount many set duplicate cut pcs anzahl anz zahl menge stück stk exemplar
		kopie quantité qté qt nb nbr nbre exemplaire jeu jeux double cantidad cant ctd copia ejemplar unidades uds juego
		wieviel viele combien cuántas cuántos`,
	onHand: `hand stock held have available avail remaining left balance counted current actual inventory bestand ist
		vorhanden verfügbar vorrat gezählt dispo disponible restant existencia`,
	total: "total tot sum gesamt summe insgesamt",
	// Only some of a key's copies.
	some: `issued issue given spare extra ausgabe ausgegeben reserve ersatz soll remis remise entrega entregada entregado
		repuesto`,
	gone: `out lent loaned lost missing returned return ordered required needed min minimum max reorder expected verliehen
		verloren fehlend rückgabe zurück prêt prêté sortie perdu retour rendu prestada perdida devuelta devolución`,
	category: "category categories group kategorie gruppe catégorie groupe famille categoría grupo",
	type: "type kind class art typ tipo clase",
	notes: `note comment remark memo info information observation obs bemerkung anmerkung notiz kommentar hinweis
		remarque commentaire nota comentario observación`,
	details: "detail détail detalle",
	pieces: "units pieces st piezas",
	person: `holder keyholder owner tenant resident occupant guest staff employee teacher person user borrower contact
		custodian contractor manager landlord who whom by assigned responsible first last full surname department dept
		inhaber besitzer mieter mitarbeiter lehrer lehrkraft empfänger nutzer benutzer gast träger vorname nachname
		abteilung locataire détenteur titulaire propriétaire responsable agent emprunteur prénom service inquilino
		titular propietario empleado usuario persona apellido portador departamento`,
	// What only a record of loans has.
	receipt: `date time due signature signed sign initials phone tel telephone mobile email mail deposit datum zeit
		unterschrift telefon kaution pfand heure émargement téléphone caution fecha hora firma teléfono fianza`,
	other: `storey shelf drawer size length rank priority age grade week month day regal größe tiroir taille estante
		hook peg slot position pos row line lfd laufende cabinet box safe storage stored kept floor level status
		condition colour color cost price value fee brand make manufacturer supplier model keyway blank bitting pin alarm
		post postcode zip account discount year checked haken platz fach kasten schrank aufbewahrung lager etage geschoss
		stockwerk zustand farbe preis kosten hersteller anlage plz crochet armoire boîte rangement étage niveau état statut
		couleur prix marque ordre postal gancho armario caja planta estado precio orden`,
	filler: `of the on in at to for it is a and or s how which does do this we per der die des für pro je und oder davon zu an von im
		de du la le les l d en à par et ou del el los las y o que qué por para`,
};

export type Topic = keyof typeof WORDS;

/** "Tür" and "Tuer" are one word, but "du" and "due" are two. */
const spelled = (word: string) => (word.length > 3 ? word.replace(/([aou])e/g, "$1") : word);

// Reversed, so that a word that is listed twice has its first topic.
const TOPICS = new Map(
	Object.entries(WORDS)
		.reverse()
		.flatMap(([topic, words]) => words.split(/\s+/).map((word) => [spelled(fold(word)), topic as Topic] as const)),
);

const PLURAL_ENDINGS = [/s$/, /es$/, /[en]$/, /en$/];
const LONGEST_WORD = 32;

function topicOf(word: string): Topic | undefined {
	const stems = word.length > 3 ? PLURAL_ENDINGS.map((ending) => word.replace(ending, "")) : [];
	return TOPICS.get(word) ?? stems.map((stem) => (stem.length > 2 ? TOPICS.get(stem) : undefined)).find(Boolean);
}

/** Takes "Schlüsselnummer" and "keyno" apart. Null unless every part is known. */
function partsOf(word: string, most = 3): Topic[] | null {
	const whole = topicOf(word);
	if (whole) return whole === "filler" && most < 3 ? null : [whole];
	for (let cut = word.length - 2; cut >= 3 && most > 1; cut--) {
		const first = topicOf(word.slice(0, cut));
		const rest = first && first !== "filler" && partsOf(word.slice(cut), most - 1);
		if (rest) return [first, ...rest];
	}
	return null;
}

/** The last part of a compound says what it is: an "Inventarnummer" is a number. */
function endingOf(word: string): Topic[] {
	for (let cut = 3; cut < word.length - 1; cut++) {
		const ending = word.slice(cut);
		const topic = (ending.length > 4 || ending === "nr") && topicOf(ending);
		if (topic) return [topic];
	}
	return [];
}

const wordsOf = (text: string): string[] =>
	fold(text.replace(/([a-z])([A-Z])/g, "$1 $2").replace(/\(s\)/gi, "s")).match(
		/#|\d+|[a-z\u0370-\u1fff\u3040-\ud7ff]+/g,
	) ?? [];

/** What a heading's words are about, in their order. Null stands for a word that is not known. */
export const topicsOf = (heading: string): (Topic | null)[] =>
	wordsOf(heading)
		.map(spelled)
		.flatMap((word) => (word.length > LONGEST_WORD ? [null] : (partsOf(word) ?? [null, ...endingOf(word)])))
		.filter((topic) => topic !== "filler");
