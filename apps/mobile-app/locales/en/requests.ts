export const requests = { title: "Requests", audit: {}, round: {} };
