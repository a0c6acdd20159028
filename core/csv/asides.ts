import { fold } from "@/core/text";
import { numberIn, textOf } from "./cells";
import { isCode } from "./looks";
import type { TableRow } from "./table";
import { type Topic, topicsOf } from "./vocabulary";

// What stands among a list's rows without being a key: totals, the titles of its sections, and the lines at its foot.

const TOTAL =
	/\b((grand|sub|sous)[ -]?)?tota(l\w{0,2}|ux)\b|^all(?= keys)|^(number|no\.?) of(?= keys)|^nombre de(?= cle)|\b(sum|suma|somme|[a-z]*summe|(ins)?gesamt[a-z]*|(teil)?ergebnis|count|anzahl)\b/;
const TOTAL_FILLER = /\b(all|overall|grand|general|page|records?|rows?|entries|items?|aller?|todas?|toutes)\b|\d+/g;
const TOTAL_TOPICS: (Topic | null)[] = ["key", "keys", "number", "nombre", "count", "onHand", "total", "some", "gone"];

const FOOTER = new RegExp(
	`^(${[
		"(\\w+ ){1,3}(by|par|por|von|durch)\\b ?(:|$)",
		"(checked|signed|prepared|approved|audited|verified|reviewed|printed|generated|exported|updated|created|revised)( (by|on|at|from)\\b| ?:|$| \\d)",
		"last (updated?|checked|reviewed|audit)",
		"(signature|unterschrift|firma|fdo|visa|date|datum|fecha|stand|notes?|nb|hinweis|remarque|nota|legend)\\.? ?(:|$|_)",
		"(signature|unterschrift|firma) (of|de|du|del|des|der)\\b",
		"(stand|gepruft|erstellt|gedruckt|fait|mis a jour|mise a jour|imprime|verifie|edite|actualizado|impreso|revisado) (am|vom|von|le|a|par|el|por|\\d+)\\b",
		"ort, datum",
		"(\\S+ ){1,2}signature\\W*$",
		"(page|seite|pagina) \\d",
		"end of (report|list)",
		"\\d+ (records?|rows?|entries|items)\\b",
		"[*#]+ ",
	].join("|")})`,
);

const SECTION =
	/^(\S+ )?(floor|block|wing|building|etage|stock|planta)$|^(floor|level|block|wing|building|haus|gebaude|etage|batiment|niveau|planta|edificio|bloque) \S+$|^(\S+ )?\w*geschoss$|^(eg|\d\. ?og|rez.de.chaussee|rdc)$/;

export const TITLE = "It looks like a title.";
const NOTE = "It looks like a note under the list.";

interface Places {
	code: number;
	quantity: number;
}

/** Gives a function to call on each row in turn, which says why the row seems to be no key. */
export function createAsideFinder({ code, quantity }: Places, usualWidth: number) {
	const tally = () => ({ rows: 0, sum: 0, most: 0 });
	const all = tally();
	let section = tally();
	let previous: { number: number; wasAside: boolean } | undefined;
	let hasTotals = false;

	function isTotal(cells: string[], texts: string[], count: number): boolean {
		const at = texts.findIndex((text) => TOTAL.test(text));
		if (at < 0) return false;
		const others = texts.filter((_, place) => place !== at);
		const isFigure = (text: string) => /^[-–\d\s.,€£$%]+$/.test(text) || numberIn(text) >= 0;
		const saysNoMore = (text: string) =>
			topicsOf(text.replace(TOTAL, "").replace(TOTAL_FILLER, "")).every((topic) => TOTAL_TOPICS.includes(topic));
		if (saysNoMore(texts[at]) && others.every((text) => isFigure(text) || saysNoMore(text))) {
			// A key may be called Total, but then it adds nothing up.
			return !(texts.length >= usualWidth && count < section.most && !(count === all.rows && count > 1));
		}
		// "Total Block A" is told from "Total Gym" by its figure.
		const ownCode = textOf(cells[code]);
		if ((ownCode && !TOTAL.test(fold(ownCode))) || others.filter((text) => !isFigure(text)).length > 1) return false;
		if (/^(sub|sous|zwischen)|:/.test(texts[at])) return true;
		const isSparse = texts.length < usualWidth;
		return [section, all].some(
			({ rows, sum }) => count === sum && (rows > 1 || hasTotals || (isSparse && / total$/.test(texts[at]))),
		);
	}

	function reasonOf({ cells, number }: TableRow, count: number): string | undefined {
		const ownCode = textOf(cells[code]);
		if (/^[a-z]/i.test(ownCode) && isCode(ownCode) && !cells[0].trimEnd().endsWith(":") && /\d/.test(ownCode))
			return undefined;
		const texts = cells
			.map((cell) => cell.trim())
			.filter(Boolean)
			.map(fold);
		if (isTotal(cells, texts, count)) return "It looks like a row of totals.";
		if (count >= 0) return undefined;

		const [first] = texts;
		const isAlone = texts.length === 1 && usualWidth > 1;
		const standsApart = previous !== undefined && (previous.wasAside || number > previous.number + 1);
		if (FOOTER.test(first) && (usualWidth > 1 || /[:\d]/.test(first))) return NOTE;
		if (first.endsWith(":") || (isAlone && (SECTION.test(first) || /^[-=*]{2}/.test(first)))) {
			return TITLE;
		}
		const words = first.split(" ").length;
		const isProse = standsApart
			? /[:.!]/.test(first) || words > 4
			: (words > 4 && first.endsWith(".")) || /^\S+: /.test(first);
		if (isAlone && isProse) return NOTE;
	}

	return (row: TableRow): string | undefined => {
		const count = quantity < 0 ? NaN : numberIn(textOf(row.cells[quantity]));
		const reason = reasonOf(row, count);
		previous = { number: row.number, wasAside: reason !== undefined };
		if (reason) {
			hasTotals ||= count >= 0;
			section = tally();
			return reason;
		}
		for (const each of [all, section]) {
			each.rows++;
			each.sum += count || 0;
			each.most = Math.max(each.most, count || 0);
		}
	};
}
