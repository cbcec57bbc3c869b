// Generated from server/openapi.json by `npm run generate:api`.
export const FIELD_LIMITS = {
  "SignUpRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    },
    "displayName": {
      "minLength": 2,
      "maxLength": 40
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "UpdateUserRequest": {
    "displayName": {
      "minLength": 2,
      "maxLength": 40
    }
  },
  "ChangePasswordRequest": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 128
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "PasswordResetRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "PasswordResetConfirmation": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "minLength": 1,
      "maxLength": 32
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 128
    }
  }
} as const;
