import { endpointOf } from "@/core/analysis/endpoint";

test.each([
	["https://keys.example", "https://keys.example/analyze"],
	["https://keys.example/api/", "https://keys.example/api/analyze"],
	["https://keys.example/analyze", "https://keys.example/analyze"],
	["http://localhost:8787", "http://localhost:8787/analyze"],
	["HTTP://127.0.0.1:8787/", "http://127.0.0.1:8787/analyze"],
	["http://[::1]:8787", "http://[::1]:8787/analyze"],
])("%s is posted to at %s", (address, endpoint) => {
	expect(endpointOf(address)).toBe(endpoint);
});

test.each([
	"http://keys.example",
	"http://192.0.2.1:8787",
	"http://localhost.keys.example",
	"http://127.0.0.1.keys.example",
	"http://localhost@keys.example",
	"ftp://localhost",
	"keys.example",
	"",
	undefined,
	{},
])("%j is no address to send a photo to", (address) => {
	expect(endpointOf(address)).toBeNull();
});
