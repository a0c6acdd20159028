/** For a Field that takes a password: hidden, and never changed or remembered by the keyboard. */
export const SECRET_INPUT = { secureTextEntry: true, autoCapitalize: "none", autoCorrect: false } as const;
