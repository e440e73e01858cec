<?xml version="1.0" encoding="utf-8"?>
<!-- These locations match src/platform/paths.js. -->
<paths>
    <files-path name="sources" path="sources/" />
    <cache-path name="exports" path="exports/" />
</paths>
