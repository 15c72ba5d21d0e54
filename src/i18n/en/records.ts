export const recordTypes = {
  bp: 'Blood pressure',
  weight: 'Weight',
  diet: 'Diet',
  checkup: 'Check-up',
};

export const dietItems = {
  vegetables: 'Vegetables',
  breakfast: 'Breakfast',
  lessSalt: 'Less salt',
};

export const checkupKinds = {
  specific: 'Specific health check-up',
  cancer: 'Cancer screening',
  dental: 'Dental check-up',
  other: 'Other check-up',
};

export const records = {
  listSeparator: ', ',
  deletedValue: 'Deleted record',
};
