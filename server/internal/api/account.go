package api

import (
	"context"

	"adduce/server/internal/auth"
	"adduce/server/internal/openapi"
)

// RequestCode implements POST /auth/code.
func (a *API) RequestCode(
	ctx context.Context, request openapi.RequestCodeRequestObject,
) (openapi.RequestCodeResponseObject, error) {
	if err := a.countRequestFromIP(ctx); err != nil {
		return nil, err
	}
	if err := a.Auth.SendCode(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return openapi.RequestCode204Response{}, nil
}

// VerifyCode implements POST /auth/verify.
func (a *API) VerifyCode(
	ctx context.Context, request openapi.VerifyCodeRequestObject,
) (openapi.VerifyCodeResponseObject, error) {
	if err := a.countRequestFromIP(ctx); err != nil {
		return nil, err
	}
	user, token, err := a.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	licence, err := a.getLicenceResponse(ctx, user)
	if err != nil {
		return nil, err
	}
	return openapi.VerifyCode200JSONResponse{
		Token:      token,
		ServerTime: licence.ServerTime,
		User: openapi.User{
			ID:               user.ID,
			Email:            user.Email,
			LicenceType:      licence.LicenceType,
			TrialStartedAt:   licence.TrialStartedAt,
			LicenceExpiresAt: licence.LicenceExpiresAt,
		},
	}, nil
}

// SignOut implements POST /auth/sign-out.
func (a *API) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	if err := a.Auth.RevokeSession(ctx, getSession(ctx).ID); err != nil {
		return nil, err
	}
	return openapi.SignOut204Response{}, nil
}

// GetLicence implements GET /licence.
func (a *API) GetLicence(ctx context.Context, _ openapi.GetLicenceRequestObject) (openapi.GetLicenceResponseObject, error) {
	licence, err := a.getLicenceResponse(ctx, getSession(ctx).User)
	return openapi.GetLicence200JSONResponse{LicenceJSONResponse: licence}, err
}

// RedeemLicenceKey implements POST /licence/redeem.
func (a *API) RedeemLicenceKey(
	ctx context.Context, request openapi.RedeemLicenceKeyRequestObject,
) (openapi.RedeemLicenceKeyResponseObject, error) {
	if err := a.countRequestFromIP(ctx); err != nil {
		return nil, err
	}
	user := getSession(ctx).User
	if err := a.Licences.RedeemKey(ctx, user.ID, request.Body.Key); err != nil {
		return nil, err
	}
	licence, err := a.getLicenceResponse(ctx, user)
	return openapi.RedeemLicenceKey200JSONResponse{LicenceJSONResponse: licence}, err
}

func (a *API) getLicenceResponse(ctx context.Context, user auth.User) (openapi.LicenceJSONResponse, error) {
	licence, err := a.Licences.GetLicence(ctx, user)
	if err != nil {
		return openapi.LicenceJSONResponse{}, err
	}
	return openapi.LicenceJSONResponse{
		LicenceType:      openapi.LicenceType(licence.Type),
		TrialStartedAt:   user.TrialStartedAt.UnixMilli(),
		LicenceExpiresAt: licence.ExpiresAt.UnixMilli(),
		ServerTime:       a.Now().UnixMilli(),
	}, nil
}
