export default async function runTask({ moduleUrl, exportName, input, progressPort }) {
  const taskModule = await import(moduleUrl);
  return taskModule[exportName](input, (progress) => progressPort.postMessage(progress));
}
