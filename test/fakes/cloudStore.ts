export const createFakeCloudStore = () => ({ objects: new Map() });
