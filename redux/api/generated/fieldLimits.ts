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
  },
  "Copy": {
    "quantity": {
      "minimum": 1,
      "maximum": 999999
    },
    "missingPartsNote": {
      "maxLength": 1000
    },
    "missingParts": {
      "maxItems": 2500
    },
    "wearGrade": {
      "minimum": 1,
      "maximum": 5
    },
    "location": {
      "maxLength": 200
    },
    "notes": {
      "maxLength": 2000
    },
    "photoIds": {
      "maxItems": 20
    }
  },
  "MissingPart": {
    "quantity": {
      "minimum": 1,
      "maximum": 999999
    }
  },
  "PushCopiesRequest": {
    "records": {
      "maxItems": 200
    }
  },
  "CopyInput": {
    "quantity": {
      "minimum": 1,
      "maximum": 999999
    },
    "missingPartsNote": {
      "maxLength": 1000
    },
    "missingParts": {
      "maxItems": 2500
    },
    "wearGrade": {
      "minimum": 1,
      "maximum": 5
    },
    "location": {
      "maxLength": 200
    },
    "notes": {
      "maxLength": 2000
    },
    "photoIds": {
      "maxItems": 20
    }
  },
  "WishlistEntry": {
    "notes": {
      "maxLength": 2000
    }
  },
  "PushWishlistRequest": {
    "records": {
      "maxItems": 200
    }
  },
  "WishlistEntryInput": {
    "notes": {
      "maxLength": 2000
    }
  },
  "Moc": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 4000
    },
    "photoIds": {
      "maxItems": 20
    },
    "instructionIds": {
      "maxItems": 100
    }
  },
  "MocPart": {
    "quantity": {
      "minimum": 1,
      "maximum": 9999
    }
  },
  "PushMocsRequest": {
    "records": {
      "maxItems": 200
    }
  },
  "MocInput": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 4000
    },
    "parts": {
      "maxItems": 5000
    },
    "photoIds": {
      "maxItems": 20
    },
    "instructionIds": {
      "maxItems": 100
    }
  },
  "MocPartInput": {
    "quantity": {
      "minimum": 1,
      "maximum": 9999
    }
  },
  "AbuseReportRequest": {
    "details": {
      "maxLength": 1000
    }
  },
  "ImportRow": {
    "missingPartsNote": {
      "maxLength": 1000
    },
    "missingParts": {
      "maxItems": 2500
    },
    "wearGrade": {
      "minimum": 1,
      "maximum": 5
    },
    "location": {
      "maxLength": 200
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "ImportRowError": {
    "missingPartsNote": {
      "maxLength": 1000
    },
    "missingParts": {
      "maxItems": 2500
    },
    "wearGrade": {
      "minimum": 1,
      "maximum": 5
    },
    "location": {
      "maxLength": 200
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "PartsExportRequest": {
    "parts": {
      "maxItems": 20000
    }
  },
  "ExportedPart": {
    "quantity": {
      "minimum": 1,
      "maximum": 1000000
    }
  }
} as const;
