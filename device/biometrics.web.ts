// A page cannot ask for the device's own lock, so in a browser the PIN is the only way in.
const never = async () => false;

export { never as askBiometrics, never as askScreenLock, never as hasBiometrics };
