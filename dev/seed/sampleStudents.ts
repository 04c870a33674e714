export const SAMPLE_STUDENT_NAMES = {
  'sample-neema': 'Neema Kimaro',
  'sample-zawadi': 'Zawadi Hamisi',
  'sample-juma': 'Juma Mrisho',
  'sample-upendo': 'Upendo Kileo',
  'sample-daudi': 'Daudi Swai',
  'sample-baraka': 'Baraka Mushi',
  'sample-asha': 'Asha Omari',
  'sample-rehema': 'Rehema Said',
  'sample-elia': 'Elia Massawe',
};

export type SampleStudentId = keyof typeof SAMPLE_STUDENT_NAMES;
