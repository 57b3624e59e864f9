/** Shows on Mar 12, 13 and 14, with one person in the party and a local hand on the second. */
export async function createTour(server) {
  const pm = await server.owner();
  const [traveller, local] = [await pm.invite('Sam Reyes'), await pm.invite('Robin Vale')];
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-31' });
  const days = [];
  for (const day of [12, 13, 14]) days.push(await pm.createShow({ tourId: tour.id, date: `2027-03-${day}` }));
  await pm.put(`/tours/${tour.id}/party`, { people: [{ memberId: traveller.memberId, role: 'Audio' }] });
  const localCall = await pm.assign(days[1], local);
  return { pm, traveller, local, localCall, tour, days };
}
