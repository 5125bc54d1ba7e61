export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user and the organisation */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            organisation: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                timeZone: string;
                                currency: string;
                                /** @enum {string} */
                                distanceUnit: "km" | "mi";
                                /** Format: date-time */
                                createdAt: string;
                            };
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the signed-in user’s name, phone or alert toggles */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        phone?: string | null;
                        alertPrefs?: {
                            tripEvents?: boolean;
                            driverIssues?: boolean;
                            documents?: boolean;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            organisation: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                timeZone: string;
                                currency: string;
                                /** @enum {string} */
                                distanceUnit: "km" | "mi";
                                /** Format: date-time */
                                createdAt: string;
                            };
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the password and revoke the other sessions */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        currentPassword: string;
                        newPassword: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a password */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: email */
                        email: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            organisation: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                timeZone: string;
                                currency: string;
                                /** @enum {string} */
                                distanceUnit: "km" | "mi";
                                /** Format: date-time */
                                createdAt: string;
                            };
                            accessToken: string;
                            refreshToken: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/redeem-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set the password with an invitation or reset code, and sign in */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: email */
                        email: string;
                        oneTimeCode: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            organisation: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                timeZone: string;
                                currency: string;
                                /** @enum {string} */
                                distanceUnit: "km" | "mi";
                                /** Format: date-time */
                                createdAt: string;
                            };
                            accessToken: string;
                            refreshToken: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for new tokens */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        refreshToken: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            organisation: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                timeZone: string;
                                currency: string;
                                /** @enum {string} */
                                distanceUnit: "km" | "mi";
                                /** Format: date-time */
                                createdAt: string;
                            };
                            accessToken: string;
                            refreshToken: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the session of a refresh token */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        refreshToken: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a reset code, if the address has an account */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: email */
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": Record<string, never>;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a user and e-mail a one-time code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        phone?: string | null;
                        /** Format: email */
                        email: string;
                        /** @enum {string} */
                        role: "admin" | "manager" | "driver";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            oneTimeCode: string;
                            isEmailSent: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a new invitation code and void the old one */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            oneTimeCode: string;
                            isEmailSent: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        /** Cancel an unredeemed invitation and release its address */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an organisation and its first admin with a setup code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        timeZone: string;
                        currency: string;
                        setupCode: string;
                        admin: {
                            name: string;
                            /** Format: email */
                            email: string;
                            password: string;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: {
                                /** Format: uuid */
                                id: string;
                                /** Format: uuid */
                                orgId: string;
                                /** @enum {string} */
                                role: "admin" | "manager" | "driver";
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                alertPrefs: {
                                    tripEvents: boolean;
                                    driverIssues: boolean;
                                    documents: boolean;
                                };
                            };
                            organisation: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                timeZone: string;
                                currency: string;
                                /** @enum {string} */
                                distanceUnit: "km" | "mi";
                                /** Format: date-time */
                                createdAt: string;
                            };
                            accessToken: string;
                            refreshToken: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the organisation’s settings */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            name: string;
                            timeZone: string;
                            currency: string;
                            /** @enum {string} */
                            distanceUnit: "km" | "mi";
                            /** Format: date-time */
                            createdAt: string;
                            isCurrencyLocked: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the organisation’s settings */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        timeZone?: string;
                        currency?: string;
                        /** @enum {string} */
                        distanceUnit?: "km" | "mi";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            name: string;
                            timeZone: string;
                            currency: string;
                            /** @enum {string} */
                            distanceUnit: "km" | "mi";
                            /** Format: date-time */
                            createdAt: string;
                            isCurrencyLocked: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/organisation/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete the organisation with all its records and files */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register this device's Expo push token */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        post?: never;
        /** Remove this device's push token */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorInput: {
            /** @enum {string} */
            errorCode: "invalid_request" | "invalid_code" | "invalid_setup_code" | "invalid_password" | "invalid_file" | "empty_signature" | "unauthenticated" | "invalid_credentials" | "invalid_refresh_token" | "account_deactivated" | "forbidden" | "invalid_link" | "not_found" | "id_conflict" | "email_in_use" | "invitation_redeemed" | "last_admin" | "currency_locked" | "plate_in_use" | "vehicle_not_active" | "document_approved" | "trip_in_progress" | "invalid_transition" | "trip_cancelled" | "trip_reassigned" | "trip_not_editable" | "trip_not_deletable" | "trip_not_delivered" | "offer_expired" | "photo_required" | "signature_required" | "too_many_proofs" | "driver_not_eligible" | "no_driver_available" | "payload_too_large" | "unsupported_media_type" | "account_locked" | "rate_limited" | "internal_error" | "service_unavailable";
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        Error: {
            /** @enum {string} */
            errorCode: "invalid_request" | "invalid_code" | "invalid_setup_code" | "invalid_password" | "invalid_file" | "empty_signature" | "unauthenticated" | "invalid_credentials" | "invalid_refresh_token" | "account_deactivated" | "forbidden" | "invalid_link" | "not_found" | "id_conflict" | "email_in_use" | "invitation_redeemed" | "last_admin" | "currency_locked" | "plate_in_use" | "vehicle_not_active" | "document_approved" | "trip_in_progress" | "invalid_transition" | "trip_cancelled" | "trip_reassigned" | "trip_not_editable" | "trip_not_deletable" | "trip_not_delivered" | "offer_expired" | "photo_required" | "signature_required" | "too_many_proofs" | "driver_not_eligible" | "no_driver_available" | "payload_too_large" | "unsupported_media_type" | "account_locked" | "rate_limited" | "internal_error" | "service_unavailable";
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
