// React records a stack trace for each element, and Firestore for each request. Jest raises their
// depth to 100 frames.
Error.stackTraceLimit = 8;
