export const enableAppSwitcherProtectionAsync = jest.fn(async () => {});
export const preventScreenCaptureAsync = jest.fn(async () => {});
