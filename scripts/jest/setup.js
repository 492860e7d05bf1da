// Jest raises the depth to 100, and React and Fastify take stack traces all the time.
Error.stackTraceLimit = 10
