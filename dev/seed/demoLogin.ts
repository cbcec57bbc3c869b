export const DEMO_LOGIN = {
  email: 'demo@studshelf.test',
  password: 'studshelf-demo',
  displayName: 'Maya Holt',
};
