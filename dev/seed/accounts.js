const PASSWORD = 'lineset-sample';

/** The test logins of the development database. */
export const ACCOUNTS = {
  technician: {
    email: 'technician@corvane.example',
    password: PASSWORD,
    displayName: 'Alex Morgan',
    role: 'technician',
    description: 'Technician with installs in every status',
  },
  unassignedTechnician: {
    email: 'new-technician@corvane.example',
    password: PASSWORD,
    displayName: 'Priya Nair',
    role: 'technician',
    description: 'Technician with no assignments',
  },
  nonTechnician: {
    email: 'office@corvane.example',
    password: PASSWORD,
    displayName: 'Chris Whitfield',
    role: 'reviewer',
    description: 'Account with no installer access',
  },
  reviewer: {
    email: 'reviewer@corvane.example',
    password: PASSWORD,
    displayName: 'Renée Okafor',
    role: 'reviewer',
    description: 'Back-office reviewer',
  },
  admin: {
    email: 'admin@corvane.example',
    password: PASSWORD,
    displayName: 'Jordan Lindqvist',
    role: 'admin',
    description: 'Back-office admin',
  },
};
