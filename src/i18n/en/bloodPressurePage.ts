export const bloodPressurePage = {
  title: 'Blood pressure page',
  subtitle: 'Why and how to measure at home',
  loadFailed: 'Cannot load page',
  unavailable: 'The page is not available at the moment. Please try again shortly.',
  addRecord: 'Add a reading',
};
