import { keepErrorsWith } from "@/core/error-log";
import { planSummary } from "@/core/plans/describe";
import { mayBuy } from "@/core/plans/entitlement";
import { createPlans } from "@/core/plans/plans";
import { createTestStore, NO_STORE, TEST_STORE_ITEM } from "@/core/plans/test-store";
import { allowanceOf } from "@/core/plans/tiers";
import { memoryStore } from "@/tests/support/memory-store";

const oneTime = (productId, active = true) => ({ productId, type: "one_time", purchaseId: "test-1", active });
const legacy = (productId, active = true) => ({ productId, type: "subscription", purchaseId: "old-1", active });

async function install({ ledger = memoryStore(), billing = createTestStore(ledger) } = {}) {
	const app = {
		ledger,
		storage: memoryStore(),
		date: "2027-01-06T09:00:00.000Z",
		entitlement: undefined,
		plans: undefined,
		script: (script) => ledger.setItem(TEST_STORE_ITEM, JSON.stringify(script)),
		async launch() {
			const onChange = (entitlement) => (app.entitlement = entitlement);
			app.plans = createPlans({ billing, storage: app.storage, now: () => new Date(app.date), onChange });
			await app.plans.load();
			await app.plans.refresh();
		},
	};
	await app.launch();
	return app;
}

test("free allows 25 keys and no extras; Plus and Pro allow everything", () => {
	const paid = { keyLimit: Infinity, onlineAnalysis: true, pdfAudits: true, encryptedBackups: true };
	expect(allowanceOf("free")).toEqual({
		keyLimit: 25,
		onlineAnalysis: false,
		pdfAudits: false,
		encryptedBackups: false,
	});
	expect([allowanceOf("plus"), allowanceOf("pro")]).toEqual([paid, paid]);
});

test("with nothing bought, starting does not contact the store", async () => {
	const getActiveEntitlements = jest.fn();
	const app = await install({ billing: { ...NO_STORE, getActiveEntitlements } });
	expect(app.entitlement).toMatchObject({ tier: "free", source: "none" });
	expect(getActiveEntitlements).not.toHaveBeenCalled();
});

test("a purchase is cached, and works offline for years", async () => {
	const app = await install();
	const bought = await app.plans.buy("pro");
	expect(bought).toMatchObject({ tier: "pro", source: "one_time", status: "active", validatedAt: app.date });
	await app.script({ answer: "unreachable" });
	app.date = "2031-01-01T00:00:00.000Z";
	await app.launch();
	await expect(app.plans.restore()).rejects.toMatchObject({ kind: "store-unavailable" });
	expect(app.entitlement).toEqual(bought);
});

test("each answer from the store is dated", async () => {
	const app = await install();
	await app.plans.buy("plus");
	app.date = "2027-02-01T00:00:00.000Z";
	await app.launch();
	expect(app.entitlement).toMatchObject({ tier: "plus", validatedAt: app.date });
});

test.each([
	["cancel", "purchase-cancelled"],
	["refuse", "purchase-refused"],
	["unreachable", "store-unavailable"],
])("the answer %s changes nothing", async (answer, kind) => {
	const app = await install();
	const before = app.entitlement;
	await app.script({ answer });
	await expect(app.plans.buy("plus")).rejects.toMatchObject({ kind });
	expect(app.entitlement).toBe(before);
	expect(app.storage.items.size).toBe(0);
});

test.each([
	["completes", [oneTime("plus")], { tier: "plus", source: "one_time", status: "active" }],
	["is dropped", [], { tier: "free", source: "none", status: "active" }],
	["fails", [oneTime("plus", false)], { tier: "free", source: "none", status: "active" }],
])("a pending purchase leaves the tier alone until it %s", async (_, purchases, outcome) => {
	const app = await install();
	await app.script({ answer: "pending" });
	await app.plans.buy("plus");
	await app.launch();
	expect(app.entitlement).toMatchObject({ tier: "free", status: "pending" });
	await app.script({ purchases });
	await app.launch();
	expect(app.entitlement).toMatchObject(outcome);
	expect(mayBuy(app.entitlement)).toBe(outcome.tier === "free");
});

test("after a reinstall, Restore finds a pending purchase, and the plan follows the payment", async () => {
	const first = await install();
	await first.script({ answer: "pending" });
	await first.plans.buy("plus");
	const app = await install({ ledger: first.ledger });
	expect(await app.plans.restore()).toMatchObject({ tier: "free", status: "pending" });
	expect(mayBuy(app.entitlement)).toBe(false);
	await app.script({ purchases: [oneTime("plus")] });
	await app.launch();
	expect(planSummary(app.entitlement)).toBe("Plan: Plus. Active, bought once.");
});

test("after a reinstall, a refunded purchase is not taken for a pending one", async () => {
	const app = await install();
	await app.script({ purchases: [oneTime("plus", false)] });
	expect(planSummary(await app.plans.restore())).toBe("Plan: Free. Up to 25 keys.");
});

test.each([
	["approve", { tier: "plus", bought: "plus" }],
	["pending", { tier: "free", status: "pending" }],
])("after a reinstall with no Restore, no second plan is sold (%s)", async (answer, outcome) => {
	const first = await install();
	await first.script({ answer });
	await first.plans.buy("plus");
	const app = await install({ ledger: first.ledger });
	expect(await app.plans.buy("pro")).toMatchObject(outcome);
	expect(await createTestStore(app.ledger).restore()).toHaveLength(1);
});

test("a Pro subscriber who buys Plus keeps Pro, owns Plus, and has it when the subscription ends", async () => {
	const app = await install();
	await app.script({ purchases: [legacy("pro_yearly")] });
	await app.plans.restore();
	const bought = await app.plans.buy("plus");
	await app.launch();
	expect(app.entitlement).toEqual(bought);
	expect(planSummary(bought)).toBe(
		"Plan: Pro. Your legacy subscription is active. You also own Plus, which does not expire.",
	);
	expect(mayBuy(bought)).toBe(false);
	await app.script({ purchases: [legacy("pro_yearly", false), oneTime("plus")] });
	await app.launch();
	expect(planSummary(app.entitlement)).toBe("Plan: Plus. Active, bought once. Your legacy subscription has ended.");
});

test("a plan that version 1.0 cached works offline, and is not offered again", async () => {
	const app = await install({ billing: NO_STORE });
	app.storage.items.set(
		"entitlement",
		'{"tier":"plus","source":"one_time","purchaseId":"test-1","validatedAt":"2027-01-05T09:00:00.000Z","status":"active","legacySubscription":"none"}',
	);
	await app.launch();
	expect([app.entitlement.tier, mayBuy(app.entitlement)]).toEqual(["plus", false]);
});

test("a billing library's own error takes nothing away, and is logged", async () => {
	const billing = createTestStore(memoryStore());
	const app = await install({ billing });
	const bought = await app.plans.buy("plus");
	const logged = [];
	keepErrorsWith((entry) => logged.push(entry));
	const error = Object.assign(new Error("Service disconnected"), { code: "E_SERVICE_ERROR" });
	billing.getActiveEntitlements = billing.restore = () => Promise.reject(error);
	await app.launch();
	await expect(app.plans.restore()).rejects.toBe(error);
	expect(app.entitlement).toEqual(bought);
	expect(logged).toMatchObject([{ place: "refresh the plan", kinds: ["Error E_SERVICE_ERROR"] }]);
});

test("a subscriber keeps their plan while a purchase is pending", async () => {
	const app = await install();
	await app.script({ answer: "pending", purchases: [legacy("plus_yearly")] });
	await app.plans.restore();
	await app.plans.buy("pro");
	await app.launch();
	expect(app.entitlement).toMatchObject({ tier: "plus", source: "legacy_subscription", status: "pending" });
});

test.each([[[oneTime("plus", false)]], [[]]])(
	"a refund ends the plan, and it can be bought again",
	async (purchases) => {
		const app = await install();
		await app.plans.buy("plus");
		await app.script({ purchases });
		await app.launch();
		expect(app.entitlement).toMatchObject({ tier: "free", status: "revoked" });
		expect(await app.plans.buy("plus")).toMatchObject({ tier: "plus", status: "active" });
	},
);

test("a legacy subscription counts as its plan exactly while the store reports it active", async () => {
	const app = await install();
	const active = { tier: "pro", source: "legacy_subscription", status: "active", legacySubscription: "active" };
	await app.script({ purchases: [legacy("pro_monthly")] });
	expect(await app.plans.restore()).toMatchObject(active);
	await app.script({ purchases: [legacy("pro_monthly", false)] });
	await app.launch();
	expect(app.entitlement).toMatchObject({ tier: "free", status: "revoked", legacySubscription: "ended" });
	await app.script({ purchases: [legacy("pro_monthly")] });
	await app.launch();
	expect(app.entitlement).toMatchObject(active);
});

test.each([
	[[legacy("plus_monthly"), oneTime("plus")], "plus", "one_time"],
	[[oneTime("plus"), legacy("pro_yearly")], "pro", "legacy_subscription"],
	[[legacy("pro_yearly", false), oneTime("plus")], "plus", "one_time"],
	[[oneTime("some-other-product")], "free", "none"],
])("the best active purchase decides: case %#", async (purchases, tier, source) => {
	const app = await install();
	await app.script({ purchases });
	expect(await app.plans.restore()).toMatchObject({ tier, source });
});

test("Restore brings the plan back after a reinstall", async () => {
	const first = await install();
	await first.plans.buy("plus");
	const second = await install({ ledger: first.ledger });
	expect(second.entitlement.tier).toBe("free");
	expect(await second.plans.restore()).toMatchObject({ tier: "plus", status: "active" });
});

test("a slow Restore cannot undo a purchase made meanwhile", async () => {
	const restore = () => new Promise((resolve) => setTimeout(resolve, 5, []));
	const app = await install({ billing: { ...createTestStore(memoryStore()), restore } });
	await Promise.all([app.plans.restore(), app.plans.buy("plus")]);
	expect(app.entitlement.tier).toBe("plus");
});

test("a purchase works when it cannot be cached, and a damaged cache is the free plan", async () => {
	const app = await install();
	app.storage.broken.add("setItem");
	expect((await app.plans.buy("plus")).tier).toBe("plus");
	app.storage.items.set("entitlement", '{"tier":"gold"');
	await app.launch();
	expect(app.entitlement.tier).toBe("free");
});

test("a build with no store says so and unlocks nothing", async () => {
	const app = await install({ billing: NO_STORE });
	await expect(app.plans.buy("plus")).rejects.toThrow("The store is unavailable.");
	await expect(app.plans.restore()).rejects.toThrow("The store is unavailable.");
	expect(app.entitlement.tier).toBe("free");
});
