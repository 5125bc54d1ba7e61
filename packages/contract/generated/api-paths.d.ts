export interface paths {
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
        /** Change the signed-in user's name, phone or alert toggles */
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
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete the signed-in user's account and personal data */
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
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List alerts, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                    filter?: "all" | "needs_attention";
                };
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
                            items: {
                                /** @enum {string} */
                                refType: "trip" | "driver" | "document";
                                /** Format: uuid */
                                refId: string;
                                /** Format: uuid */
                                id: string;
                                /** @enum {string} */
                                kind: "trip_event" | "driver_issue" | "doc_expiring" | "doc_expired" | "stale_location" | "late_trip";
                                title: string;
                                body: string | null;
                                needsAttention: boolean;
                                isRead: boolean;
                                /** Format: date-time */
                                createdAt: string;
                            }[];
                            nextCursor: string | null;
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
    "/alerts/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's unread alerts, up to 100 */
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
                            unreadCount: number;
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
    "/alerts/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark an alert read */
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
    "/alerts/read-all": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark every alert read */
        post: {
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
    "/trips/{id}/candidates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Rank the drivers for a trip */
        get: {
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
                            eligible: {
                                /** Format: uuid */
                                driverId: string;
                                driverName: string;
                                distanceKm: number;
                                etaMinutes: number;
                                tripCountToday: number;
                                previousOfferOutcome: ("declined" | "expired") | null;
                                warnings: ("license_missing" | "insurance_expired")[];
                            }[];
                            ineligible: {
                                /** Format: uuid */
                                driverId: string;
                                driverName: string;
                                /** @enum {string} */
                                reason: "license_expired" | "issue" | "on_trip" | "offer_pending" | "stale_location";
                                licenseExpiresOn: string | null;
                                fixAt: string | null;
                            }[];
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
    "/dispatch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Offer an unassigned trip to a driver, by default the top-ranked one */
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
                        /** Format: uuid */
                        tripId: string;
                        /** Format: uuid */
                        driverId?: string;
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
                        "application/json": components["schemas"]["TripDetail"];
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
    "/trips/{id}/reassign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Offer an open trip to another driver; after pickup, cancel it and offer a linked trip */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        driverId?: string;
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
                        "application/json": components["schemas"]["TripDetail"];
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
    "/dispatch/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Match unassigned trips to drivers with the least total distance, without dispatching them */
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
                        tripIds?: string[];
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
                            assignments: {
                                /** Format: uuid */
                                tripId: string;
                                /** Format: uuid */
                                driverId: string;
                                tripRef: string;
                                customerName: string;
                                pickupLat: number;
                                pickupLng: number;
                                driverName: string;
                                distanceKm: number;
                                oneByOneDistanceKm: number;
                            }[];
                            unassignedTripIds: string[];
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
    "/dispatch/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Offer several trips, each to its own driver, and report the pairs that are refused */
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
                        assignments: {
                            /** Format: uuid */
                            tripId: string;
                            /** Format: uuid */
                            driverId: string;
                        }[];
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
                            dispatchedTripIds: string[];
                            failures: {
                                /** Format: uuid */
                                tripId: string;
                                /** Format: uuid */
                                driverId: string;
                                /** @enum {string} */
                                errorCode: "invalid_request" | "invalid_code" | "invalid_setup_code" | "invalid_password" | "invalid_file" | "empty_signature" | "unauthenticated" | "invalid_credentials" | "invalid_refresh_token" | "account_deactivated" | "forbidden" | "invalid_link" | "not_found" | "id_conflict" | "email_in_use" | "invitation_redeemed" | "last_admin" | "currency_locked" | "plate_in_use" | "vehicle_not_active" | "document_approved" | "trip_in_progress" | "invalid_transition" | "trip_cancelled" | "trip_reassigned" | "trip_not_editable" | "trip_not_deletable" | "trip_not_delivered" | "offer_expired" | "photo_required" | "signature_required" | "too_many_proofs" | "driver_not_eligible" | "no_driver_available" | "payload_too_large" | "unsupported_media_type" | "account_locked" | "rate_limited" | "internal_error" | "service_unavailable";
                            }[];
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
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List documents, earliest expiry date first */
        get: {
            parameters: {
                query?: {
                    ownerType?: "driver" | "vehicle";
                    ownerId?: string;
                    type?: "driver_license" | "insurance" | "registration" | "other";
                    state?: "valid" | "expiring" | "expired";
                    approvalStatus?: "pending" | "current" | "replaced";
                    search?: string;
                    cursor?: string;
                    limit?: number;
                };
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
                            items: {
                                /** @enum {string} */
                                ownerType: "driver" | "vehicle";
                                /** Format: uuid */
                                ownerId: string;
                                /** Format: uuid */
                                id: string;
                                ownerName: string;
                                /** @enum {string} */
                                type: "driver_license" | "insurance" | "registration" | "other";
                                number: string;
                                issuedOn: string | null;
                                /** Format: date */
                                expiresOn: string;
                                fileKeys: string[];
                                /** @enum {string} */
                                state: "valid" | "expiring" | "expired";
                                /** @enum {string} */
                                approvalStatus: "pending" | "current" | "replaced";
                                /** Format: date-time */
                                createdAt: string;
                            }[];
                            nextCursor: string | null;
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
        /** Add or renew a document */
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
                        /** @enum {string} */
                        type: "driver_license" | "insurance" | "registration" | "other";
                        number: string;
                        issuedOn?: string | null;
                        /** Format: date */
                        expiresOn: string;
                        fileKeys: string[];
                        /** @enum {string} */
                        ownerType: "driver" | "vehicle";
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        id?: string;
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
                            /** @enum {string} */
                            ownerType: "driver" | "vehicle";
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            id: string;
                            ownerName: string;
                            /** @enum {string} */
                            type: "driver_license" | "insurance" | "registration" | "other";
                            number: string;
                            issuedOn: string | null;
                            /** Format: date */
                            expiresOn: string;
                            fileKeys: string[];
                            /** @enum {string} */
                            state: "valid" | "expiring" | "expired";
                            /** @enum {string} */
                            approvalStatus: "pending" | "current" | "replaced";
                            /** Format: date-time */
                            createdAt: string;
                            files: {
                                fileKey: string;
                                url: string;
                                thumbnailUrl: string | null;
                            }[];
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
    "/documents/due": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List expired, expiring and pending documents */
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
                            items: {
                                /** @enum {string} */
                                ownerType: "driver" | "vehicle";
                                /** Format: uuid */
                                ownerId: string;
                                /** Format: uuid */
                                id: string;
                                ownerName: string;
                                /** @enum {string} */
                                type: "driver_license" | "insurance" | "registration" | "other";
                                number: string;
                                issuedOn: string | null;
                                /** Format: date */
                                expiresOn: string;
                                fileKeys: string[];
                                /** @enum {string} */
                                state: "valid" | "expiring" | "expired";
                                /** @enum {string} */
                                approvalStatus: "pending" | "current" | "replaced";
                                /** Format: date-time */
                                createdAt: string;
                            }[];
                            totalCount: number;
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
    "/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a document with links to its files */
        get: {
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
                            /** @enum {string} */
                            ownerType: "driver" | "vehicle";
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            id: string;
                            ownerName: string;
                            /** @enum {string} */
                            type: "driver_license" | "insurance" | "registration" | "other";
                            number: string;
                            issuedOn: string | null;
                            /** Format: date */
                            expiresOn: string;
                            fileKeys: string[];
                            /** @enum {string} */
                            state: "valid" | "expiring" | "expired";
                            /** @enum {string} */
                            approvalStatus: "pending" | "current" | "replaced";
                            /** Format: date-time */
                            createdAt: string;
                            files: {
                                fileKey: string;
                                url: string;
                                thumbnailUrl: string | null;
                            }[];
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
        /** Edit a document */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        type: "driver_license" | "insurance" | "registration" | "other";
                        number: string;
                        issuedOn?: string | null;
                        /** Format: date */
                        expiresOn: string;
                        fileKeys: string[];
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
                            /** @enum {string} */
                            ownerType: "driver" | "vehicle";
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            id: string;
                            ownerName: string;
                            /** @enum {string} */
                            type: "driver_license" | "insurance" | "registration" | "other";
                            number: string;
                            issuedOn: string | null;
                            /** Format: date */
                            expiresOn: string;
                            fileKeys: string[];
                            /** @enum {string} */
                            state: "valid" | "expiring" | "expired";
                            /** @enum {string} */
                            approvalStatus: "pending" | "current" | "replaced";
                            /** Format: date-time */
                            createdAt: string;
                            files: {
                                fileKey: string;
                                url: string;
                                thumbnailUrl: string | null;
                            }[];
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
        post?: never;
        /** Delete a document or reject an upload */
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
    "/documents/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve a driver's upload */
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
                            /** @enum {string} */
                            ownerType: "driver" | "vehicle";
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            id: string;
                            ownerName: string;
                            /** @enum {string} */
                            type: "driver_license" | "insurance" | "registration" | "other";
                            number: string;
                            issuedOn: string | null;
                            /** Format: date */
                            expiresOn: string;
                            fileKeys: string[];
                            /** @enum {string} */
                            state: "valid" | "expiring" | "expired";
                            /** @enum {string} */
                            approvalStatus: "pending" | "current" | "replaced";
                            /** Format: date-time */
                            createdAt: string;
                            files: {
                                fileKey: string;
                                url: string;
                                thumbnailUrl: string | null;
                            }[];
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
    "/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List drivers with their status and last position */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                    ids?: string;
                };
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
                            items: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                email: string;
                                phone: string | null;
                                active: boolean;
                                isInvitationPending: boolean;
                                /** @enum {string} */
                                status: "offline" | "available" | "on_trip" | "issue";
                                shiftStartedAt: string | null;
                                issueReason: string | null;
                                issueRaisedAt: string | null;
                                vehicleId: string | null;
                                vehiclePlate: string | null;
                                vehicleMakeModel: string | null;
                                openTripId: string | null;
                                lat: number | null;
                                lng: number | null;
                                heading: number | null;
                                speedKmh: number | null;
                                battery: number | null;
                                fixAt: string | null;
                            }[];
                            nextCursor: string | null;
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
    "/drivers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a driver */
        get: {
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
                            /** Format: uuid */
                            id: string;
                            name: string;
                            email: string;
                            phone: string | null;
                            active: boolean;
                            isInvitationPending: boolean;
                            /** @enum {string} */
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            issueRaisedAt: string | null;
                            vehicleId: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTripId: string | null;
                            lat: number | null;
                            lng: number | null;
                            heading: number | null;
                            speedKmh: number | null;
                            battery: number | null;
                            fixAt: string | null;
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
    "/drivers/{id}/issue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Flag an issue for a driver */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id?: string;
                        reason: string;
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
                            email: string;
                            phone: string | null;
                            active: boolean;
                            isInvitationPending: boolean;
                            /** @enum {string} */
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            issueRaisedAt: string | null;
                            vehicleId: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTripId: string | null;
                            lat: number | null;
                            lng: number | null;
                            heading: number | null;
                            speedKmh: number | null;
                            battery: number | null;
                            fixAt: string | null;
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
        /** Clear a driver's issue */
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
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            name: string;
                            email: string;
                            phone: string | null;
                            active: boolean;
                            isInvitationPending: boolean;
                            /** @enum {string} */
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            issueRaisedAt: string | null;
                            vehicleId: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTripId: string | null;
                            lat: number | null;
                            lng: number | null;
                            heading: number | null;
                            speedKmh: number | null;
                            battery: number | null;
                            fixAt: string | null;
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
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drivers/{id}/vehicle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set or remove a driver's vehicle */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        vehicleId: string | null;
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
                            email: string;
                            phone: string | null;
                            active: boolean;
                            isInvitationPending: boolean;
                            /** @enum {string} */
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            issueRaisedAt: string | null;
                            vehicleId: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTripId: string | null;
                            lat: number | null;
                            lng: number | null;
                            heading: number | null;
                            speedKmh: number | null;
                            battery: number | null;
                            fixAt: string | null;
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
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search saved addresses, coordinates, street addresses and localities */
        get: {
            parameters: {
                query: {
                    query: string;
                };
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
                            items: {
                                label: string;
                                lat: number;
                                lng: number;
                                /** @enum {string} */
                                precision: "address" | "street" | "locality";
                                area: string | null;
                                isExact: boolean;
                                usage?: {
                                    useCount: number;
                                    customerName: string | null;
                                    customerPhone: string | null;
                                };
                            }[];
                            nextCursor: string | null;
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
        /** Get the organisation's settings */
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
        /** Change the organisation's settings */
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
    "/pings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record location fixes */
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
                        pings: ({
                            lat: number;
                            lng: number;
                            accuracyM: number;
                            /** Format: date-time */
                            recordedAt: string;
                            tripId?: string | null;
                            heading?: number | null;
                            speedKmh?: number | null;
                            battery?: number | null;
                        } | null)[];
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
                            acceptedCount: number;
                            rejected: {
                                index: number;
                                errorCode: string;
                            }[];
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
    "/trips/{id}/path": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a trip's recorded path */
        get: {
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
                            points: {
                                lat: number;
                                lng: number;
                                /** Format: date-time */
                                recordedAt: string;
                            }[];
                            distanceKm: number;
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
    "/review-queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the trips whose proofs await review, flagged ones first */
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
                            items: {
                                /** Format: uuid */
                                id: string;
                                ref: string;
                                /** @enum {string} */
                                state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
                                version: number;
                                driverId: string | null;
                                driverName: string | null;
                                vehicleId: string | null;
                                pickupAddress: string;
                                pickupLat: number;
                                pickupLng: number;
                                dropoffAddress: string;
                                dropoffLat: number;
                                dropoffLng: number;
                                /** Format: date-time */
                                windowStart: string;
                                /** Format: date-time */
                                windowEnd: string;
                                deliverBy: string | null;
                                customerName: string;
                                customerPhone: string | null;
                                notes: string | null;
                                /** @enum {string} */
                                proofRequired: "photo" | "signature" | "both";
                                feeMinor?: number;
                                driverPayMinor: number;
                                previousTripId: string | null;
                                previousTripRef: string | null;
                                hasUnreviewedProof: boolean;
                                hasFlaggedProof: boolean;
                                /** Format: uuid */
                                createdBy: string;
                                /** Format: date-time */
                                createdAt: string;
                                offerExpiresAt: string | null;
                                pickedUpAt: string | null;
                                deliveredAt: string | null;
                                endedAt: string | null;
                            }[];
                            hasMore: boolean;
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
    "/trips/{id}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a trip's proofs as reviewed */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        proofIds: string[];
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
                        "application/json": components["schemas"]["TripDetail"];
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
    "/trips/{id}/receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a delivered trip's receipt as a PDF */
        get: {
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
    "/drivers/{id}/performance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a driver's performance and earnings, in total and by day */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                };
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
                            /** @description Delivered trips */
                            tripCount: number;
                            /** @description From 0 to 1; null without a delivered trip */
                            onTimeRate: number | null;
                            averageDeliveryMinutes: number | null;
                            failedCount: number;
                            /** @description Driver pay of the delivered trips */
                            earningsMinor: number;
                            days: {
                                /** @description Delivered trips */
                                tripCount: number;
                                /** @description From 0 to 1; null without a delivered trip */
                                onTimeRate: number | null;
                                averageDeliveryMinutes: number | null;
                                failedCount: number;
                                /** @description Driver pay of the delivered trips */
                                earningsMinor: number;
                                /** Format: date */
                                date: string;
                            }[];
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
    "/drivers/{id}/earnings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a driver's delivered trips with their pay, newest first */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                    cursor?: string;
                    limit?: number;
                };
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
                            items: {
                                /** Format: uuid */
                                tripId: string;
                                ref: string;
                                customerName: string;
                                /** Format: date-time */
                                deliveredAt: string;
                                /** @description Straight line from pickup to drop-off */
                                distanceKm: number;
                                driverPayMinor: number;
                            }[];
                            nextCursor: string | null;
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
    "/reports/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report in total and by day */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                };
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
                            /** @description Delivered trips */
                            tripCount: number;
                            /** @description From 0 to 1; null without a delivered trip */
                            onTimeRate: number | null;
                            averageDeliveryMinutes: number | null;
                            failedCount: number;
                            /** @description Driver pay of the delivered trips */
                            earningsMinor: number;
                            feeMinor: number;
                            marginMinor: number;
                            days: {
                                /** @description Delivered trips */
                                tripCount: number;
                                /** @description From 0 to 1; null without a delivered trip */
                                onTimeRate: number | null;
                                averageDeliveryMinutes: number | null;
                                failedCount: number;
                                /** @description Driver pay of the delivered trips */
                                earningsMinor: number;
                                feeMinor: number;
                                marginMinor: number;
                                /** Format: date */
                                date: string;
                            }[];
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
    "/reports/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report by driver */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                };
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
                            items: {
                                /** @description Delivered trips */
                                tripCount: number;
                                /** @description From 0 to 1; null without a delivered trip */
                                onTimeRate: number | null;
                                averageDeliveryMinutes: number | null;
                                failedCount: number;
                                /** @description Driver pay of the delivered trips */
                                earningsMinor: number;
                                feeMinor: number;
                                marginMinor: number;
                                /** Format: uuid */
                                driverId: string;
                                name: string;
                                active: boolean;
                            }[];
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
    "/reports/customers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report by customer */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                };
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
                            items: {
                                /** @description Delivered trips */
                                tripCount: number;
                                /** @description From 0 to 1; null without a delivered trip */
                                onTimeRate: number | null;
                                averageDeliveryMinutes: number | null;
                                failedCount: number;
                                /** @description Driver pay of the delivered trips */
                                earningsMinor: number;
                                feeMinor: number;
                                marginMinor: number;
                                name: string;
                            }[];
                            /** @description Exceeds the length of items when only the customers with the highest fees are listed */
                            customerCount: number;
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
    "/reports/pay.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the pay of each driver */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                };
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
                        "text/csv": unknown;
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
    "/reports/trips.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the trips that ended in a period */
        get: {
            parameters: {
                query: {
                    startDate: string;
                    endDate: string;
                };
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
                        "text/csv": unknown;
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
    "/shift": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's shift and open trip */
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
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTrip: {
                                /** Format: uuid */
                                id: string;
                                ref: string;
                                /** @enum {string} */
                                state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
                                version: number;
                                driverId: string | null;
                                driverName: string | null;
                                vehicleId: string | null;
                                pickupAddress: string;
                                pickupLat: number;
                                pickupLng: number;
                                dropoffAddress: string;
                                dropoffLat: number;
                                dropoffLng: number;
                                /** Format: date-time */
                                windowStart: string;
                                /** Format: date-time */
                                windowEnd: string;
                                deliverBy: string | null;
                                customerName: string;
                                customerPhone: string | null;
                                notes: string | null;
                                /** @enum {string} */
                                proofRequired: "photo" | "signature" | "both";
                                feeMinor?: number;
                                driverPayMinor: number;
                                previousTripId: string | null;
                                previousTripRef: string | null;
                                hasUnreviewedProof: boolean;
                                hasFlaggedProof: boolean;
                                /** Format: uuid */
                                createdBy: string;
                                /** Format: date-time */
                                createdAt: string;
                                offerExpiresAt: string | null;
                                pickedUpAt: string | null;
                                deliveredAt: string | null;
                                endedAt: string | null;
                            } | null;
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
    "/shift/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start the shift */
        post: {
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
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTrip: {
                                /** Format: uuid */
                                id: string;
                                ref: string;
                                /** @enum {string} */
                                state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
                                version: number;
                                driverId: string | null;
                                driverName: string | null;
                                vehicleId: string | null;
                                pickupAddress: string;
                                pickupLat: number;
                                pickupLng: number;
                                dropoffAddress: string;
                                dropoffLat: number;
                                dropoffLng: number;
                                /** Format: date-time */
                                windowStart: string;
                                /** Format: date-time */
                                windowEnd: string;
                                deliverBy: string | null;
                                customerName: string;
                                customerPhone: string | null;
                                notes: string | null;
                                /** @enum {string} */
                                proofRequired: "photo" | "signature" | "both";
                                feeMinor?: number;
                                driverPayMinor: number;
                                previousTripId: string | null;
                                previousTripRef: string | null;
                                hasUnreviewedProof: boolean;
                                hasFlaggedProof: boolean;
                                /** Format: uuid */
                                createdBy: string;
                                /** Format: date-time */
                                createdAt: string;
                                offerExpiresAt: string | null;
                                pickedUpAt: string | null;
                                deliveredAt: string | null;
                                endedAt: string | null;
                            } | null;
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
    "/shift/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the shift */
        post: {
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
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTrip: {
                                /** Format: uuid */
                                id: string;
                                ref: string;
                                /** @enum {string} */
                                state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
                                version: number;
                                driverId: string | null;
                                driverName: string | null;
                                vehicleId: string | null;
                                pickupAddress: string;
                                pickupLat: number;
                                pickupLng: number;
                                dropoffAddress: string;
                                dropoffLat: number;
                                dropoffLng: number;
                                /** Format: date-time */
                                windowStart: string;
                                /** Format: date-time */
                                windowEnd: string;
                                deliverBy: string | null;
                                customerName: string;
                                customerPhone: string | null;
                                notes: string | null;
                                /** @enum {string} */
                                proofRequired: "photo" | "signature" | "both";
                                feeMinor?: number;
                                driverPayMinor: number;
                                previousTripId: string | null;
                                previousTripRef: string | null;
                                hasUnreviewedProof: boolean;
                                hasFlaggedProof: boolean;
                                /** Format: uuid */
                                createdBy: string;
                                /** Format: date-time */
                                createdAt: string;
                                offerExpiresAt: string | null;
                                pickedUpAt: string | null;
                                deliveredAt: string | null;
                                endedAt: string | null;
                            } | null;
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
    "/shift/issues": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a problem to the managers */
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
                        /** Format: uuid */
                        id?: string;
                        reason: string;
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
                            /** @enum {string} */
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTrip: {
                                /** Format: uuid */
                                id: string;
                                ref: string;
                                /** @enum {string} */
                                state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
                                version: number;
                                driverId: string | null;
                                driverName: string | null;
                                vehicleId: string | null;
                                pickupAddress: string;
                                pickupLat: number;
                                pickupLng: number;
                                dropoffAddress: string;
                                dropoffLat: number;
                                dropoffLng: number;
                                /** Format: date-time */
                                windowStart: string;
                                /** Format: date-time */
                                windowEnd: string;
                                deliverBy: string | null;
                                customerName: string;
                                customerPhone: string | null;
                                notes: string | null;
                                /** @enum {string} */
                                proofRequired: "photo" | "signature" | "both";
                                feeMinor?: number;
                                driverPayMinor: number;
                                previousTripId: string | null;
                                previousTripRef: string | null;
                                hasUnreviewedProof: boolean;
                                hasFlaggedProof: boolean;
                                /** Format: uuid */
                                createdBy: string;
                                /** Format: date-time */
                                createdAt: string;
                                offerExpiresAt: string | null;
                                pickedUpAt: string | null;
                                deliveredAt: string | null;
                                endedAt: string | null;
                            } | null;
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
    "/drivers/{id}/end-shift": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a driver's shift */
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
                            /** Format: uuid */
                            id: string;
                            name: string;
                            email: string;
                            phone: string | null;
                            active: boolean;
                            isInvitationPending: boolean;
                            /** @enum {string} */
                            status: "offline" | "available" | "on_trip" | "issue";
                            shiftStartedAt: string | null;
                            issueReason: string | null;
                            issueRaisedAt: string | null;
                            vehicleId: string | null;
                            vehiclePlate: string | null;
                            vehicleMakeModel: string | null;
                            openTripId: string | null;
                            lat: number | null;
                            lng: number | null;
                            heading: number | null;
                            speedKmh: number | null;
                            battery: number | null;
                            fixAt: string | null;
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
    "/trips/{id}/tracking-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create the customer's tracking link, unless the trip has one */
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
                        "application/json": components["schemas"]["TripDetail"];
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
        /** Revoke the customer's tracking link */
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
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TripDetail"];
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
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/track/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show the customer's tracking page */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    token: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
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
    "/trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List and search trips, latest pickup window first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                    scope?: "all" | "current" | "recent";
                    ids?: string;
                    states?: string;
                    driverId?: string;
                    search?: string;
                    startDate?: string;
                    endDate?: string;
                    hasUnreviewedProof?: string;
                };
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
                            items: {
                                /** Format: uuid */
                                id: string;
                                ref: string;
                                /** @enum {string} */
                                state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
                                version: number;
                                driverId: string | null;
                                driverName: string | null;
                                vehicleId: string | null;
                                pickupAddress: string;
                                pickupLat: number;
                                pickupLng: number;
                                dropoffAddress: string;
                                dropoffLat: number;
                                dropoffLng: number;
                                /** Format: date-time */
                                windowStart: string;
                                /** Format: date-time */
                                windowEnd: string;
                                deliverBy: string | null;
                                customerName: string;
                                customerPhone: string | null;
                                notes: string | null;
                                /** @enum {string} */
                                proofRequired: "photo" | "signature" | "both";
                                feeMinor?: number;
                                driverPayMinor: number;
                                previousTripId: string | null;
                                previousTripRef: string | null;
                                hasUnreviewedProof: boolean;
                                hasFlaggedProof: boolean;
                                /** Format: uuid */
                                createdBy: string;
                                /** Format: date-time */
                                createdAt: string;
                                offerExpiresAt: string | null;
                                pickedUpAt: string | null;
                                deliveredAt: string | null;
                                endedAt: string | null;
                            }[];
                            nextCursor: string | null;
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
        /** Create an unassigned trip */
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
                        pickupAddress: string;
                        pickupLat: number;
                        pickupLng: number;
                        dropoffAddress: string;
                        dropoffLat: number;
                        dropoffLng: number;
                        /** Format: date-time */
                        windowStart: string;
                        /** Format: date-time */
                        windowEnd: string;
                        deliverBy?: string | null;
                        customerName: string;
                        customerPhone?: string | null;
                        notes?: string | null;
                        /** @enum {string} */
                        proofRequired: "photo" | "signature" | "both";
                        feeMinor: number;
                        driverPayMinor: number;
                        /** Format: uuid */
                        id?: string;
                        /** Format: uuid */
                        previousTripId?: string;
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
                        "application/json": components["schemas"]["TripDetail"];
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
    "/trips/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a trip with its events and proofs */
        get: {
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
                        "application/json": components["schemas"]["TripDetail"];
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
        /** Edit a trip that has not ended */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        pickupAddress: string;
                        pickupLat: number;
                        pickupLng: number;
                        dropoffAddress: string;
                        dropoffLat: number;
                        dropoffLng: number;
                        /** Format: date-time */
                        windowStart: string;
                        /** Format: date-time */
                        windowEnd: string;
                        deliverBy?: string | null;
                        customerName: string;
                        customerPhone?: string | null;
                        notes?: string | null;
                        /** @enum {string} */
                        proofRequired: "photo" | "signature" | "both";
                        feeMinor: number;
                        driverPayMinor: number;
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
                        "application/json": components["schemas"]["TripDetail"];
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
        post?: never;
        /** Delete an unassigned trip that has no proof */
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
    "/trips/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a driver's step, a cancellation or an issue */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** @enum {string} */
                        type: "accepted" | "declined" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled" | "issue";
                        /** Format: date-time */
                        at?: string;
                        lat?: number | null;
                        lng?: number | null;
                        note?: string | null;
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
                        "application/json": components["schemas"]["TripDetail"];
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
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the admins and managers */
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
                            items: {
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
                            }[];
                            nextCursor: string | null;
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
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a user's name, phone or role */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        phone?: string | null;
                        /** @enum {string} */
                        role?: "admin" | "manager";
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
    "/users/{id}/deactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a user's access, shift and open trip */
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
    "/users/{id}/reactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Let a deactivated user sign in again */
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
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List vehicles */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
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
                            items: {
                                /** Format: uuid */
                                id: string;
                                plate: string;
                                makeModel: string;
                                capacityKg: number;
                                /** @enum {string} */
                                status: "active" | "maintenance" | "retired";
                                drivers: {
                                    /** Format: uuid */
                                    id: string;
                                    name: string;
                                }[];
                                documentsExpireOn: string | null;
                            }[];
                            nextCursor: string | null;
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
        /** Add a vehicle */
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
                        plate: string;
                        makeModel: string;
                        capacityKg: number;
                        /** @enum {string} */
                        status: "active" | "maintenance" | "retired";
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
                            /** Format: uuid */
                            id: string;
                            plate: string;
                            makeModel: string;
                            capacityKg: number;
                            /** @enum {string} */
                            status: "active" | "maintenance" | "retired";
                            drivers: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                            }[];
                            documentsExpireOn: string | null;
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
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a vehicle */
        get: {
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
                            /** Format: uuid */
                            id: string;
                            plate: string;
                            makeModel: string;
                            capacityKg: number;
                            /** @enum {string} */
                            status: "active" | "maintenance" | "retired";
                            drivers: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                            }[];
                            documentsExpireOn: string | null;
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
        /** Edit a vehicle */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        plate: string;
                        makeModel: string;
                        capacityKg: number;
                        /** @enum {string} */
                        status: "active" | "maintenance" | "retired";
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
                            plate: string;
                            makeModel: string;
                            capacityKg: number;
                            /** @enum {string} */
                            status: "active" | "maintenance" | "retired";
                            drivers: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                            }[];
                            documentsExpireOn: string | null;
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
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trip-imports/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the progress of the caller's running preview or import */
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
                            progress: {
                                /** @enum {string} */
                                stage: "reading" | "geocoding" | "saving";
                                completedCount: number;
                                totalCount: number;
                            } | null;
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
    "/trip-imports/template.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a CSV file to fill with trips */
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
    "/trip-imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read a CSV or XLSX file as trips, without saving them. `mapping` and `defaults` are JSON */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: binary */
                        file: string;
                        mapping?: {
                            [key: string]: ("pickupAddress" | "pickupLat" | "pickupLng" | "dropoffAddress" | "dropoffLat" | "dropoffLng" | "windowStart" | "windowEnd" | "deliverBy" | "customerName" | "customerPhone" | "notes" | "proofRequired" | "feeMinor" | "driverPayMinor" | "date") | null;
                        };
                        defaults?: {
                            pickupAddress?: string;
                            pickupLat?: number;
                            pickupLng?: number;
                            dropoffAddress?: string;
                            dropoffLat?: number;
                            dropoffLng?: number;
                            /** Format: date-time */
                            windowStart?: string;
                            /** Format: date-time */
                            windowEnd?: string;
                            deliverBy?: string | null;
                            customerName?: string;
                            customerPhone?: string | null;
                            notes?: string | null;
                            /** @enum {string} */
                            proofRequired?: "photo" | "signature" | "both";
                            feeMinor?: number;
                            driverPayMinor?: number;
                            /** @enum {string} */
                            dateOrder?: "day_first" | "month_first";
                            /** @enum {string} */
                            decimalSeparator?: "." | ",";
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
                            columns: {
                                name: string;
                                example: string;
                                field: ("pickupAddress" | "pickupLat" | "pickupLng" | "dropoffAddress" | "dropoffLat" | "dropoffLng" | "windowStart" | "windowEnd" | "deliverBy" | "customerName" | "customerPhone" | "notes" | "proofRequired" | "feeMinor" | "driverPayMinor" | "date") | null;
                            }[];
                            rows: {
                                rowNumber: number;
                                trip: {
                                    pickupAddress?: string;
                                    pickupLat?: number;
                                    pickupLng?: number;
                                    dropoffAddress?: string;
                                    dropoffLat?: number;
                                    dropoffLng?: number;
                                    /** Format: date-time */
                                    windowStart?: string;
                                    /** Format: date-time */
                                    windowEnd?: string;
                                    deliverBy?: string | null;
                                    customerName?: string;
                                    customerPhone?: string;
                                    notes?: string;
                                    /** @enum {string} */
                                    proofRequired?: "photo" | "signature" | "both";
                                    feeMinor?: number;
                                    driverPayMinor?: number;
                                    /** Format: uuid */
                                    id: string;
                                };
                                errors: {
                                    /** @enum {string} */
                                    field: "pickupAddress" | "pickupLat" | "pickupLng" | "dropoffAddress" | "dropoffLat" | "dropoffLng" | "windowStart" | "windowEnd" | "deliverBy" | "customerName" | "customerPhone" | "notes" | "proofRequired" | "feeMinor" | "driverPayMinor" | "row";
                                    message: string;
                                    isMissing: boolean;
                                    isAmbiguous?: boolean;
                                }[];
                                suggestions: {
                                    pickup?: {
                                        label: string;
                                        lat: number;
                                        lng: number;
                                        /** @enum {string} */
                                        precision: "address" | "street" | "locality";
                                        area: string | null;
                                        isExact: boolean;
                                        usage?: {
                                            useCount: number;
                                            customerName: string | null;
                                            customerPhone: string | null;
                                        };
                                    };
                                    dropoff?: {
                                        label: string;
                                        lat: number;
                                        lng: number;
                                        /** @enum {string} */
                                        precision: "address" | "street" | "locality";
                                        area: string | null;
                                        isExact: boolean;
                                        usage?: {
                                            useCount: number;
                                            customerName: string | null;
                                            customerPhone: string | null;
                                        };
                                    };
                                };
                                isImported: boolean;
                            }[];
                            ambiguousDate: {
                                text: string;
                                /** Format: date */
                                dayFirst: string;
                                /** Format: date */
                                monthFirst: string;
                            } | null;
                            ambiguousAmount: string | null;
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
    "/trip-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create up to 5,000 trips, all or none */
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
                        trips: {
                            pickupAddress: string;
                            pickupLat: number;
                            pickupLng: number;
                            dropoffAddress: string;
                            dropoffLat: number;
                            dropoffLng: number;
                            /** Format: date-time */
                            windowStart: string;
                            /** Format: date-time */
                            windowEnd: string;
                            deliverBy?: string | null;
                            customerName: string;
                            customerPhone?: string | null;
                            notes?: string | null;
                            /** @enum {string} */
                            proofRequired: "photo" | "signature" | "both";
                            feeMinor: number;
                            driverPayMinor: number;
                            /** Format: uuid */
                            id?: string;
                        }[];
                        mapping?: {
                            [key: string]: ("pickupAddress" | "pickupLat" | "pickupLng" | "dropoffAddress" | "dropoffLat" | "dropoffLng" | "windowStart" | "windowEnd" | "deliverBy" | "customerName" | "customerPhone" | "notes" | "proofRequired" | "feeMinor" | "driverPayMinor" | "date") | null;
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
                            importedCount: number;
                            skippedCount: number;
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
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a proof or a document file: JPEG, PNG or PDF, at most 10 MB */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        tripId: string;
                        /** @enum {string} */
                        kind: "photo" | "signature";
                        /** Format: date-time */
                        capturedAt: string;
                        recipientName?: string;
                        lat?: number;
                        lng?: number;
                        accuracyM?: number;
                        isLocationMocked?: string;
                        /** @enum {string} */
                        source?: "camera" | "gallery";
                        /** Format: binary */
                        file: string;
                    } | {
                        /** @enum {string} */
                        ownerType: "driver" | "vehicle";
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        id: string;
                        /** Format: binary */
                        file: string;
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
                            fileKey: string;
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
    "/files/{*}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file through a signed link */
        get: {
            parameters: {
                query?: {
                    expires?: string;
                    signature?: string;
                };
                header?: never;
                path: {
                    "*": string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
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
        TripDetailInput: {
            /** Format: uuid */
            id: string;
            ref: string;
            /** @enum {string} */
            state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
            version: number;
            driverId: string | null;
            driverName: string | null;
            vehicleId: string | null;
            pickupAddress: string;
            pickupLat: number;
            pickupLng: number;
            dropoffAddress: string;
            dropoffLat: number;
            dropoffLng: number;
            /** Format: date-time */
            windowStart: string;
            /** Format: date-time */
            windowEnd: string;
            deliverBy: string | null;
            customerName: string;
            customerPhone: string | null;
            notes: string | null;
            /** @enum {string} */
            proofRequired: "photo" | "signature" | "both";
            feeMinor?: number;
            driverPayMinor: number;
            previousTripId: string | null;
            previousTripRef: string | null;
            hasUnreviewedProof: boolean;
            hasFlaggedProof: boolean;
            /** Format: uuid */
            createdBy: string;
            /** Format: date-time */
            createdAt: string;
            offerExpiresAt: string | null;
            pickedUpAt: string | null;
            deliveredAt: string | null;
            endedAt: string | null;
            events: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                tripId: string;
                /** @enum {string} */
                type: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled" | "created" | "edited" | "declined" | "offer_expired" | "reassigned" | "issue";
                actorId: string | null;
                actorName: string | null;
                driverId: string | null;
                driverName: string | null;
                isAutoDispatch: boolean;
                lat: number | null;
                lng: number | null;
                note: string | null;
                /** Format: date-time */
                at: string;
            }[];
            proofs: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                tripId: string;
                /** Format: uuid */
                driverId: string;
                /** @enum {string} */
                kind: "photo" | "signature";
                fileKey: string;
                url: string;
                thumbnailUrl: string | null;
                recipientName: string | null;
                lat: number | null;
                lng: number | null;
                accuracyM: number | null;
                isLocationMocked: boolean;
                source: ("camera" | "gallery") | null;
                /** Format: date-time */
                capturedAt: string;
                reviewed: boolean;
                flags: ("far_from_dropoff" | "no_location" | "mocked_location" | "from_gallery")[];
            }[];
            nextTripId: string | null;
            nextTripRef: string | null;
            trackingUrl: string | null;
        };
        Error: {
            /** @enum {string} */
            errorCode: "invalid_request" | "invalid_code" | "invalid_setup_code" | "invalid_password" | "invalid_file" | "empty_signature" | "unauthenticated" | "invalid_credentials" | "invalid_refresh_token" | "account_deactivated" | "forbidden" | "invalid_link" | "not_found" | "id_conflict" | "email_in_use" | "invitation_redeemed" | "last_admin" | "currency_locked" | "plate_in_use" | "vehicle_not_active" | "document_approved" | "trip_in_progress" | "invalid_transition" | "trip_cancelled" | "trip_reassigned" | "trip_not_editable" | "trip_not_deletable" | "trip_not_delivered" | "offer_expired" | "photo_required" | "signature_required" | "too_many_proofs" | "driver_not_eligible" | "no_driver_available" | "payload_too_large" | "unsupported_media_type" | "account_locked" | "rate_limited" | "internal_error" | "service_unavailable";
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        TripDetail: {
            /** Format: uuid */
            id: string;
            ref: string;
            /** @enum {string} */
            state: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled";
            version: number;
            driverId: string | null;
            driverName: string | null;
            vehicleId: string | null;
            pickupAddress: string;
            pickupLat: number;
            pickupLng: number;
            dropoffAddress: string;
            dropoffLat: number;
            dropoffLng: number;
            /** Format: date-time */
            windowStart: string;
            /** Format: date-time */
            windowEnd: string;
            deliverBy: string | null;
            customerName: string;
            customerPhone: string | null;
            notes: string | null;
            /** @enum {string} */
            proofRequired: "photo" | "signature" | "both";
            feeMinor?: number;
            driverPayMinor: number;
            previousTripId: string | null;
            previousTripRef: string | null;
            hasUnreviewedProof: boolean;
            hasFlaggedProof: boolean;
            /** Format: uuid */
            createdBy: string;
            /** Format: date-time */
            createdAt: string;
            offerExpiresAt: string | null;
            pickedUpAt: string | null;
            deliveredAt: string | null;
            endedAt: string | null;
            events: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                tripId: string;
                /** @enum {string} */
                type: "unassigned" | "assigned" | "accepted" | "at_pickup" | "picked_up" | "at_dropoff" | "delivered" | "failed" | "cancelled" | "created" | "edited" | "declined" | "offer_expired" | "reassigned" | "issue";
                actorId: string | null;
                actorName: string | null;
                driverId: string | null;
                driverName: string | null;
                isAutoDispatch: boolean;
                lat: number | null;
                lng: number | null;
                note: string | null;
                /** Format: date-time */
                at: string;
            }[];
            proofs: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                tripId: string;
                /** Format: uuid */
                driverId: string;
                /** @enum {string} */
                kind: "photo" | "signature";
                fileKey: string;
                url: string;
                thumbnailUrl: string | null;
                recipientName: string | null;
                lat: number | null;
                lng: number | null;
                accuracyM: number | null;
                isLocationMocked: boolean;
                source: ("camera" | "gallery") | null;
                /** Format: date-time */
                capturedAt: string;
                reviewed: boolean;
                flags: ("far_from_dropoff" | "no_location" | "mocked_location" | "from_gallery")[];
            }[];
            nextTripId: string | null;
            nextTripRef: string | null;
            trackingUrl: string | null;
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
