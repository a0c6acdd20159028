import "@/tests/support/phone-globals";
import { dayOfUse } from "./day-of-use";
import { replaying } from "./tape";

dayOfUse(replaying(globalThis.INPUT.tape), globalThis.INPUT.shape).then(
	(seen) => console.log(JSON.stringify(seen)),
	(error) => console.log(JSON.stringify(error.stack)),
);
