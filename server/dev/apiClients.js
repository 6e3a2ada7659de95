function createRequestSender(apiUrl, token) {
  return async function sendRequest(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
    const responseBody = response.status === 204 ? null : await response.json();
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${responseBody.reason}`);
    return responseBody;
  };
}

export function createStudioClient(apiUrl, apiKey) {
  const sendRequest = createRequestSender(apiUrl, apiKey);
  return {
    sendRequest,
    putClass: (classId, fields) => sendRequest('PUT', `/studio/classes/${classId}`, fields),
    setClassState: (classId, state, elapsedSeconds) =>
      sendRequest('PUT', `/studio/classes/${classId}/state`, { state, elapsedSeconds }),
    listBookings: async (classId) => (await sendRequest('GET', `/studio/classes/${classId}/bookings`)).items,
    checkIn: (bookingId) => sendRequest('POST', `/studio/bookings/${bookingId}/checkin`),
    sendSamples: (classId, samples) => sendRequest('POST', `/studio/classes/${classId}/samples`, { samples }),
  };
}

export function createMemberClient(apiUrl, token) {
  const sendRequest = createRequestSender(apiUrl, token);
  return {
    sendRequest,
    listClasses: async (from, to) =>
      (await sendRequest('GET', `/classes?from=${from.toISOString()}&to=${to.toISOString()}`)).items,
    bookClass: (classId) => sendRequest('POST', '/bookings', { classId }),
    cancelBooking: (bookingId) => sendRequest('DELETE', `/bookings/${bookingId}`),
    pickBike: (bookingId, bikeNumber) => sendRequest('PUT', `/bookings/${bookingId}/bike`, { bikeNumber }),
  };
}
