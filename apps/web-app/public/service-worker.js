// The staff app's worker, which keeps the files of whichever scope it runs under.
/* global importScripts */
importScripts("/app/service-worker.js");
