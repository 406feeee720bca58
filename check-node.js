// Plain JavaScript, because the Node that it turns away cannot run TypeScript.
if (Number.parseInt(process.versions.node) < 24) {
  console.error(`This project needs Node 24 or later, and this is Node ${process.versions.node}.`);
  process.exit(1);
}
